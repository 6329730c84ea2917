import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes each segment to its label instead of sharing the width equally. */
  isCompact?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[
              styles.segment,
              isCompact ? styles.compact : styles.equalWidth,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="caption"
              weight="medium"
              tone={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    backgroundColor: colors.controlFill,
    borderRadius: radii.control,
  },
  segment: {
    minHeight: 32,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.small,
  },
  compact: { paddingHorizontal: 12 },
  equalWidth: { flex: 1, paddingHorizontal: 4 },
  selected: {
    backgroundColor: colors.controlThumb,
    borderColor: colors.separator,
  },
  label: { textAlign: 'center' },
}));
