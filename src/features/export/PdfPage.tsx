import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText, Glyph } from '../../components/ui';
import { CheckCircleIcon } from '../../components/ui/icons';
import { brainstorm } from '../../techniques/brainstorm';
import { Stars } from '../../techniques/brainstorm/Stars';
import { sizes, themes } from '../../theme';
import {
  describeScore,
  UNSCORED_MARK,
  type PdfDocument,
  type PdfRow,
} from './pdfDocument';

// Paper is white in both themes.
const { colors } = themes.light;

export const PdfPage = memo(function PdfPageView({
  pdf,
}: {
  pdf: PdfDocument;
}): ReactElement {
  return (
    <View style={styles.paper}>
      <FlatList
        data={pdf.rows}
        renderItem={({ item }) => <IdeaLine row={item} />}
        initialNumToRender={10}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText
              weight="semibold"
              color={brainstorm.accent.light}
              style={styles.small}
            >
              {brainstorm.name}
            </AppText>
            <AppText
              role="heading"
              variant="heading"
              color={colors.textPrimary}
            >
              {pdf.title}
            </AppText>
            {pdf.problem !== '' && (
              <AppText variant="caption" color={colors.textSecondary}>
                {pdf.problem}
              </AppText>
            )}
            <AppText color={colors.textTertiary} style={styles.small}>
              {pdf.summary}
            </AppText>
          </View>
        }
      />
    </View>
  );
});

function IdeaLine({ row }: { row: PdfRow }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        variant="caption"
        color={colors.textTertiary}
        style={styles.number}
      >
        {row.number}
      </AppText>
      <View style={styles.idea}>
        <AppText
          variant="caption"
          weight={row.isSelected ? 'semibold' : 'regular'}
          color={colors.textPrimary}
        >
          {row.text}
        </AppText>
        {row.note !== '' && (
          <AppText color={colors.textTertiary} style={styles.small}>
            {row.note}
          </AppText>
        )}
      </View>
      {row.score !== null && <Score score={row.score} />}
      <View style={styles.mark}>
        {row.isSelected && (
          <View accessible role="img" aria-label="Selected">
            <Glyph
              icon={CheckCircleIcon}
              size={16}
              weight="fill"
              color={colors.textPrimary}
            />
          </View>
        )}
      </View>
    </View>
  );
}

function Score({ score }: { score: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(score)}
      style={styles.score}
    >
      {score === 0 ? (
        <AppText
          variant="caption"
          color={colors.textPrimary}
          allowFontScaling={false}
        >
          {UNSCORED_MARK}
        </AppText>
      ) : (
        <Stars score={score} colors={colors} cellWidth={16} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    marginVertical: 4,
    marginHorizontal: sizes.pageMargin,
    backgroundColor: colors.card,
    borderRadius: 2,
    boxShadow: '0 1px 8px rgba(0,0,0,0.14)',
  },
  content: { paddingVertical: 28, paddingHorizontal: 20 },
  header: { gap: 4, paddingBottom: 16 },
  small: { fontSize: 11, lineHeight: 16 },
  row: {
    flexDirection: 'row',
    gap: 6,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.controlFill,
  },
  number: { minWidth: 18 },
  idea: { flex: 1, marginEnd: 6 },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    width: 80,
    height: 18,
  },
  mark: { width: 16, height: 18, justifyContent: 'center' },
});
