import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { brainstorm } from '../../techniques/brainstorm';
import { sizes } from '../../theme';
import { paperColors, PaperText } from './PaperText';
import type { PdfDocument, PdfRow } from './pdfDocument';
import { PdfPageRow } from './PdfPageRow';

/** Two-line ideas that fill a phone's page. */
const INITIAL_ROW_COUNT = 7;

interface PdfPageProps {
  pdf: PdfDocument;
  emptyMessage: string;
}

function renderItem({ item }: { item: PdfRow }): ReactElement {
  return <PdfPageRow {...item} />;
}

export const PdfPage = memo(function PdfPageView({
  pdf,
  emptyMessage,
}: PdfPageProps): ReactElement {
  return (
    <View style={styles.paper}>
      <FlatList
        data={pdf.rows}
        renderItem={renderItem}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        windowSize={3}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <PaperText
            variant="body"
            tone="textTertiary"
            style={styles.emptyMessage}
          >
            {emptyMessage}
          </PaperText>
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <PaperText
              isSmall
              weight="semibold"
              color={brainstorm.accent.light}
            >
              {brainstorm.name}
            </PaperText>
            <PaperText role="heading" variant="heading">
              {pdf.title}
            </PaperText>
            {pdf.problem !== '' && (
              <PaperText tone="textSecondary">{pdf.problem}</PaperText>
            )}
            <PaperText isSmall tone="textTertiary">
              {pdf.summary}
            </PaperText>
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    flex: 1,
    marginVertical: 4,
    marginHorizontal: sizes.pageMargin,
    backgroundColor: paperColors.card,
    borderRadius: 2,
    boxShadow: '0 1px 8px rgba(0,0,0,0.14)',
  },
  content: { paddingVertical: 28, paddingHorizontal: 20 },
  emptyMessage: { padding: 24, textAlign: 'center' },
  header: { gap: 4, paddingBottom: 16 },
});
