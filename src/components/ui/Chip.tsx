import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, useTheme, type Accent } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { CheckIcon, type Icon } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'disabled' | 'aria-label'
> {
  label: string;
  icon?: Icon;
  trailingIcon?: Icon;
  leading?: ReactNode;
  accent?: Accent;
  /** Makes the chip a checkbox. */
  isChecked?: boolean;
  /** Outlines the chip in its text colour. */
  isHighlighted?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  leading,
  accent,
  isChecked,
  isHighlighted,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const accentColors = accent && theme.resolveAccent(accent);
  const color =
    accentColors?.color ??
    (isChecked ? theme.colors.textInverse : theme.colors.textPrimary);
  const leadingIcon = isChecked ? CheckIcon : icon;
  const style = [
    styles.chip,
    isChecked && styles.checked,
    accentColors && [styles.borderless, { backgroundColor: accentColors.fill }],
    isHighlighted && { borderColor: color },
    touchableProps.disabled && styles.disabled,
  ];
  const content = (
    <>
      {leading}
      {leadingIcon && <Glyph icon={leadingIcon} size={16} color={color} />}
      <AppText
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Glyph icon={trailingIcon} size={14} color={color} />}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      {...touchableProps}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      hitSlop={4}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  checked: { backgroundColor: colors.textPrimary },
  borderless: { borderColor: 'transparent' },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 14 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
