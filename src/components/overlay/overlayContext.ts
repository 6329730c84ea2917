import { createContext, useEffect, type ReactNode } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { ButtonVariant } from '../ui/Button';
import type { Icon } from '../ui/icons';

export interface SheetOptions {
  /** The sheet's accessible name. */
  label: string;
  /** Rendered at the app's root: it sees the store, not the opener's contexts. */
  content: ReactNode;
}

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: Icon;
  leading?: ReactNode;
  detail?: string;
  isDestructive?: boolean;
  /** Disables the item and says why. */
  disabledReason?: string;
}

export interface MenuOptions {
  label: string;
  title?: string;
  /** Groups are divided by a line. Falsy items are left out. */
  groups: (MenuItem | false | null | undefined)[][];
}

export interface DialogOptions {
  title: string;
  message: string;
  actions: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  cancelLabel?: string;
}

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Overlay {
  /** Replaces the open sheet, if there is one. */
  openSheet(options: SheetOptions): void;
  openMenu(options: MenuOptions): void;
  closeSheet(): void;
  /** Closes the sheet as the user would: it asks first if that discards typed text. */
  dismissSheet(): void;
  openDialog(options: DialogOptions): void;
  showToast(options: ToastOptions): void;
  hideToast(): void;
  /** Prefer `useDiscardConfirmation`. */
  setHasUnsavedInput(hasUnsavedInput: boolean): void;
}

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlay(): Overlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

/** In a sheet's content: asks before a dismissal discards typed text. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const { setHasUnsavedInput } = useOverlay();
  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}
