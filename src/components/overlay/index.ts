export {
  useDiscardConfirmation,
  useOverlay,
  type MenuItem,
} from './overlayContext';
export { OverlayProvider } from './OverlayProvider';
export { SheetTitle } from './SheetTitle';
