import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  ButtonRow,
  Chip,
  Screen,
  ScreenFooter,
  TopBar,
} from '../../components/ui';
import { ExportIcon } from '../../components/ui/icons';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';
import {
  buildPdfDocument,
  type PdfOptions,
  type PdfSource,
} from './pdfDocument';
import { PdfPage } from './PdfPage';
import { usePdfSource } from './usePdfSource';
import { useSharePdf } from './useSharePdf';

export function PdfPreviewScreen({
  route,
  navigation,
}: ScreenProps<'PdfPreview'>): ReactElement {
  const source = usePdfSource(route.params.fileId);
  useCloseWhen(source === undefined);
  return (
    <Screen background="editorBackground">
      <TopBar title="PDF Preview" dismissal="close" />
      {source && <PdfPreview source={source} onCancel={navigation.goBack} />}
    </Screen>
  );
}

interface PdfPreviewProps {
  source: PdfSource;
  onCancel: () => void;
}

function PdfPreview({ source, onCancel }: PdfPreviewProps): ReactElement {
  const [sharePdf, isSharing] = useSharePdf();
  const [options, setOptions] = useState<PdfOptions>({
    isSelectedOnly: false,
    showsScores: true,
    showsVotes: true,
  });
  const pdf = useMemo(
    () => buildPdfDocument(source, options),
    [source, options],
  );

  function renderOption(
    name: keyof PdfOptions,
    label: string,
    accessibleName = label,
  ): ReactElement {
    return (
      <Chip
        label={label}
        aria-label={accessibleName}
        isChecked={options[name]}
        onPress={() => setOptions({ ...options, [name]: !options[name] })}
      />
    );
  }

  return (
    <>
      <PdfPage
        pdf={pdf}
        emptyMessage={
          source.entries.length === 0
            ? 'Add an idea first.'
            : 'No idea is selected yet. Turn off “Selected only” to share them all.'
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.options}
        contentContainerStyle={styles.optionRow}
      >
        {renderOption('isSelectedOnly', 'Selected only')}
        {renderOption('showsScores', 'Scores', 'Show scores')}
        {source.voteResults.length > 0 &&
          renderOption('showsVotes', 'Votes', 'Show votes')}
      </ScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button
            label="Cancel"
            variant="secondary"
            fillsRow
            onPress={onCancel}
          />
          <Button
            label="Share or save"
            icon={ExportIcon}
            disabled={pdf.rows.length === 0}
            isBusy={isSharing}
            style={styles.shareButton}
            onPress={() => sharePdf(pdf)}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexGrow: 0 },
  optionRow: {
    gap: 8,
    paddingVertical: 8,
    paddingHorizontal: sizes.pageMargin,
  },
  // Takes the free width beside Cancel. With large text, each button fills its own line.
  shareButton: { flexGrow: 1_000 },
});
