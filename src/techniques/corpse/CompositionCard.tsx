import { Fragment, useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { standardTiming } from '../../animations/motion';
import { AppText, Card } from '../../components/ui';
import { getDirectionStyle } from '../../components/ui/textDirection';
import type { Entry } from '../../domain/types';
import { statusAccents, useTheme } from '../../theme';
import { useEditor, useEntries } from '../common/editorContext';
import { AuthorLine } from './AuthorLine';
import { getSeparator, joinSegments } from './composition';
import { useAuthorIdentity } from './useAuthorIdentity';

const UNFOLD_TIMING = { ...standardTiming, duration: 400 };

/** The whole composition as running text, each segment on its author's colour. */
export function CompositionCard(): ReactElement {
  const theme = useTheme();
  const { technique } = useEditor();
  const segments = useEntries(entries => entries);
  const getAuthorIdentity = useAuthorIdentity();
  const authors = [...new Set(segments.map(segment => segment.authorId))]
    .map(getAuthorIdentity)
    .filter(author => author !== null);

  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, UNFOLD_TIMING);
  }, [progress]);
  const unfoldStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 900 },
      { rotateX: `${(progress.value - 1) * 90}deg` },
    ],
  }));

  function getSegmentFill(segment: Entry, index: number): string {
    // Without authors, alternating colours show where the segments meet.
    const alternatingAccent =
      index % 2 === 0 ? technique.accent : statusAccents.neutral;
    const accent = getAuthorIdentity(segment.authorId)?.accent;
    return theme.resolveAccent(accent ?? alternatingAccent).fill;
  }

  return (
    <>
      <Animated.View style={[styles.sheet, unfoldStyle]}>
        <Card style={styles.card}>
          <AppText
            variant="longText"
            selectable
            style={[styles.text, getDirectionStyle(joinSegments(segments))]}
          >
            {segments.map((segment, index) => (
              <Fragment key={segment.id}>
                {getSeparator(segments[index - 1]?.text, segment.text)}
                <Text
                  style={{ backgroundColor: getSegmentFill(segment, index) }}
                >
                  {segment.text}
                </Text>
              </Fragment>
            ))}
          </AppText>
        </Card>
      </Animated.View>
      <View style={styles.legend}>
        {authors.map(author => (
          <AuthorLine key={author.id} author={author} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { transformOrigin: 'top' },
  card: { padding: 20 },
  text: { fontSize: 18, lineHeight: 31 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 16,
    rowGap: 8,
    paddingTop: 12,
    paddingHorizontal: 4,
  },
});
