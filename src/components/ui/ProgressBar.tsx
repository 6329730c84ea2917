import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, useTheme } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({
  label,
  fraction,
  color,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentage)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${percentage}%`,
            backgroundColor: color ?? colors.textPrimary,
          },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { backgroundColor: colors.separator, borderRadius: radii.pill },
  fill: { height: 5, borderRadius: radii.pill },
}));
