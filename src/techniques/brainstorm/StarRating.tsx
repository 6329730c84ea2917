import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import { Touchable } from '../../components/ui';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { radii, sizes, useTheme } from '../../theme';
import { SCORES } from './scores';
import { Stars } from './Stars';

interface StarRatingProps {
  label: string;
  score: number;
  /** Without it, the rating is read-only. Tapping the current score passes 0. */
  onChange?: (score: number) => void;
}

const STAR_WIDTH = 32;

export function StarRating({
  label,
  score,
  onChange,
}: StarRatingProps): ReactElement {
  const { colors } = useTheme();
  const toggleScore = useLatestCallback((value: number) =>
    onChange?.(value === score ? 0 : value),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.rating}>
      <Stars score={score} colors={colors} cellWidth={STAR_WIDTH} />
      {SCORES.map(value => (
        <StarButton
          key={value}
          value={value}
          isChecked={value === score}
          disabled={!onChange}
          onPress={toggleScore}
        />
      ))}
    </View>
  );
}

interface StarButtonProps {
  value: number;
  isChecked: boolean;
  disabled: boolean;
  onPress: (value: number) => void;
}

const StarButton = memo(function StarButtonView({
  value,
  isChecked,
  disabled,
  onPress,
}: StarButtonProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={formatCount(value, 'star')}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress(value)}
      style={[styles.star, { left: (value - 1) * STAR_WIDTH }]}
    />
  );
});

const styles = StyleSheet.create({
  rating: { justifyContent: 'center', height: sizes.touchTarget },
  star: {
    position: 'absolute',
    width: STAR_WIDTH,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
