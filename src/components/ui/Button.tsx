import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyleHook, radii, useTheme, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import type { Icon } from './icons';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: Icon;
  disabled?: boolean;
  isBusy?: boolean;
  /** Takes the free width of a ButtonRow. */
  fillsRow?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_TONES: Record<ButtonVariant, ColorName> = {
  primary: 'textInverse',
  secondary: 'textPrimary',
  plain: 'textSecondary',
  danger: 'textInverse',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled = false,
  isBusy = false,
  fillsRow = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = disabled ? 'textTertiary' : LABEL_TONES[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      hitSlop={size === 'small' ? 4 : 0}
      style={[
        styles.base,
        styles[size],
        styles[variant],
        disabled && variant !== 'plain' && styles.disabled,
        fillsRow && styles.fillsRow,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[tone]} />
      ) : (
        icon && <Glyph icon={icon} size={18} tone={tone} />
      )}
      <AppText
        variant={size === 'small' ? 'caption' : 'body'}
        weight="medium"
        tone={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side. They wrap when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  regular: { minHeight: 48, paddingHorizontal: 16 },
  small: { minHeight: 36, paddingHorizontal: 12, borderRadius: radii.small },
  primary: { backgroundColor: colors.textPrimary },
  secondary: { backgroundColor: colors.card, borderColor: colors.outline },
  plain: {},
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.controlFill, borderColor: 'transparent' },
  fillsRow: { flexGrow: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
