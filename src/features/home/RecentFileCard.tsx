import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Glyph, Touchable } from '../../components/ui';
import { ArrowRightIcon } from '../../components/ui/icons';
import { countCodePoints } from '../../domain/text';
import { getTechnique } from '../../techniques/registry';
import type { FileContent } from '../../techniques/types';
import { createStyleHook, radii, sizes, useAccent } from '../../theme';
import { useFileActions } from './useFileActions';

const LABEL = 'Pick up where you left off';
/** The most code points that two chips hold without an ellipsis on a typical phone. */
const CHIP_PAIR_LENGTH = 34;

export const RecentFileCard = memo(function RecentFileCardView(
  content: FileContent,
): ReactElement {
  const { file } = content;
  const styles = useStyles();
  const technique = getTechnique(file.technique);
  const { color, fill } = useAccent(technique.accent);
  const { openFile, openFileMenu } = useFileActions(file);
  const results = technique.listResults(content).map(({ text }) => text);
  const pair = results.slice(0, 2);
  const shownResults =
    countCodePoints(pair.join('')) <= CHIP_PAIR_LENGTH
      ? pair
      : pair.slice(0, 1);
  const hiddenCount = results.length - shownResults.length;
  return (
    <Touchable
      aria-label={LABEL}
      accessibilityHint={[file.title, ...shownResults].join('. ')}
      onPress={openFile}
      onLongPress={openFileMenu}
      style={[styles.card, { backgroundColor: fill }]}
    >
      <View aria-hidden style={styles.content}>
        <View style={styles.row}>
          <View style={styles.heading}>
            <AppText variant="caption" weight="semibold" color={color}>
              {LABEL}
            </AppText>
            <AppText variant="heading" numberOfLines={2}>
              {file.title}
            </AppText>
          </View>
          <Glyph icon={ArrowRightIcon} color={color} />
        </View>
        {results.length === 0 ? (
          <AppText variant="caption" tone="textSecondary" numberOfLines={2}>
            {file.problem || technique.summary}
          </AppText>
        ) : (
          <View style={[styles.row, styles.results]}>
            {shownResults.map((text, index) => (
              <View
                key={index}
                style={[styles.chip, hiddenCount > 0 && styles.result]}
              >
                <AppText variant="caption" weight="medium" numberOfLines={1}>
                  {text}
                </AppText>
              </View>
            ))}
            {hiddenCount > 0 && (
              <View style={styles.chip}>
                <AppText variant="caption" weight="medium">
                  {`+${hiddenCount}`}
                </AppText>
              </View>
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  content: { gap: 10 },
  card: {
    marginTop: 8,
    marginHorizontal: sizes.pageMargin,
    padding: 16,
    borderRadius: radii.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  results: { flexWrap: 'wrap' },
  heading: { flex: 1, gap: 2 },
  chip: {
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: 11,
    backgroundColor: colors.card,
    borderRadius: radii.pill,
  },
  // Leaves room for the count on the same line.
  result: { maxWidth: '80%' },
}));
