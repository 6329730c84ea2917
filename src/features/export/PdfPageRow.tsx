import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/ui';
import { CheckCircleIcon } from '../../components/ui/icons';
import { SCORES } from '../../techniques/brainstorm/scores';
import { Stars } from '../../techniques/brainstorm/Stars';
import { paperColors, PaperText } from './PaperText';
import { describeScore, UNSCORED_MARK, type PdfRow } from './pdfDocument';

const STAR_WIDTH = 16;

export const PdfPageRow = memo(function PdfPageRowView({
  number,
  text,
  note,
  score,
  isSelected,
}: PdfRow): ReactElement {
  return (
    <View style={styles.row}>
      <PaperText tone="textTertiary" style={styles.number}>
        {number}
      </PaperText>
      <View style={styles.idea}>
        <PaperText weight={isSelected ? 'semibold' : 'regular'}>
          {text}
        </PaperText>
        {note !== '' && (
          <PaperText isSmall tone="textTertiary">
            {note}
          </PaperText>
        )}
      </View>
      {score !== null && <Score score={score} />}
      {isSelected ? (
        <View accessible role="img" aria-label="Selected" style={styles.mark}>
          <Glyph
            icon={CheckCircleIcon}
            size={16}
            weight="fill"
            color={paperColors.textPrimary}
          />
        </View>
      ) : (
        <View style={styles.mark} />
      )}
    </View>
  );
});

function Score({ score }: { score: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(score)}
      style={styles.score}
    >
      {score === 0 ? (
        <PaperText maxFontSizeMultiplier={1} style={styles.unscoredMark}>
          {UNSCORED_MARK}
        </PaperText>
      ) : (
        <Stars score={score} colors={paperColors} cellWidth={STAR_WIDTH} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: paperColors.controlFill,
  },
  number: { minWidth: 18 },
  idea: { flex: 1, marginEnd: 6 },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    width: STAR_WIDTH * SCORES.length,
    height: 18,
  },
  unscoredMark: { width: STAR_WIDTH, textAlign: 'center' },
  mark: { width: 16, height: 18, justifyContent: 'center' },
});
