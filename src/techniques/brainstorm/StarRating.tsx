import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import { Glyph, Touchable } from '../../components/ui';
import { StarIcon } from '../../components/ui/icons';
import { radii, sizes } from '../../theme';
import { SCORES } from './scores';

interface StarRatingProps {
  label: string;
  score: number;
  /** Without it, the rating is read-only. Tapping the current score passes 0. */
  onChange?: (score: number) => void;
}

export function StarRating({
  label,
  score,
  onChange,
}: StarRatingProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {SCORES.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-label={formatCount(value, 'star')}
          aria-checked={value === score}
          disabled={!onChange}
          onPress={() => onChange?.(value === score ? 0 : value)}
          style={styles.star}
        >
          <Glyph
            icon={StarIcon}
            weight={value <= score ? 'fill' : 'light'}
            tone={value <= score ? 'star' : 'textTertiary'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: {
    width: 32,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
