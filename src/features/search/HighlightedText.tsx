import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../components/ui';
import { getDirectionStyle } from '../../components/ui/textDirection';
import {
  blendColors,
  createStyleHook,
  fonts,
  type FontWeight,
} from '../../theme';
import { splitByMatches } from './textMatching';

interface HighlightedTextProps {
  text: string;
  terms: readonly string[];
  weight?: FontWeight;
}

export function HighlightedText({
  text,
  terms,
  weight,
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText weight={weight} numberOfLines={3} style={getDirectionStyle(text)}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  match: {
    fontFamily: fonts.semibold,
    backgroundColor: blendColors(colors.star, colors.background, 0.26),
  },
}));
