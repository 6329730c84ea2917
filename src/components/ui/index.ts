export { AppText, type TextAppearance } from './AppText';
export { Avatar, AvatarGroup } from './Avatar';
export { Banner } from './Banner';
export { Button, ButtonRow } from './Button';
export { Card } from './Card';
export { CharacterCount } from './CharacterCount';
export { CheckMark } from './CheckMark';
export { Chip, ChipGroup } from './Chip';
export { Composer } from './Composer';
export {
  DraggableList,
  type DraggableListHandle,
  type DraggableListProps,
} from './DraggableList';
export { DragHandle, RowReorderingContext } from './DragHandle';
export { EmptyState } from './EmptyState';
export { FieldError } from './FieldError';
export { Glyph } from './Glyph';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Input } from './Input';
export { ListRow } from './ListRow';
export { NumberBadge } from './NumberBadge';
export { ProgressBar } from './ProgressBar';
export { Screen, ScreenFooter } from './Screen';
export { ScrollBody } from './ScrollBody';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { Separator } from './Separator';
export { SwitchRow } from './SwitchRow';
export { TextField } from './TextField';
export { TopBar } from './TopBar';
export { Touchable } from './Touchable';
