import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Chip,
  ChipGroup,
  Screen,
  ScreenFooter,
  TopBar,
} from '../../components/ui';
import { ExportIcon } from '../../components/ui/icons';
import { canOpenFile } from '../../domain/access';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/hooks';
import {
  selectEntries,
  selectEntrySort,
  selectFile,
} from '../../store/selectors';
import {
  buildPdfDocument,
  type PdfOptions,
  type PdfSource,
} from './pdfDocument';
import { PdfPage } from './PdfPage';
import { useSharePdf } from './useSharePdf';

export function PdfPreviewScreen({
  route,
  navigation,
}: ScreenProps<'PdfPreview'>): ReactElement {
  const { fileId } = route.params;
  const { clock } = useServices();
  const {
    file,
    voteResults = [],
    ...content
  } = useAppState(state => ({
    file: selectFile(state, fileId),
    entries: selectEntries(state, fileId),
    sort: selectEntrySort(state, fileId),
    voteResults: state.roundsByFileId[fileId]?.results,
  }));
  const isAvailable = file !== undefined && canOpenFile(file);
  useCloseWhen(!isAvailable);
  return (
    <Screen background="editorBackground">
      <TopBar title="PDF Preview" dismissal="close" />
      {isAvailable && (
        <PdfPreview
          source={{
            ...content,
            file,
            voteResults,
            exportedAt: clock.getTime(),
          }}
          onCancel={navigation.goBack}
        />
      )}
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
  const isEmpty = pdf.rows.length === 0;

  function renderOption(name: keyof PdfOptions, label: string): ReactElement {
    return (
      <Chip
        label={label}
        isChecked={options[name]}
        onPress={() => setOptions({ ...options, [name]: !options[name] })}
      />
    );
  }

  return (
    <>
      <PdfPage pdf={pdf} />
      <ScreenFooter>
        <ChipGroup>
          {renderOption('isSelectedOnly', 'Selected only')}
          {renderOption('showsScores', 'Show scores')}
          {source.voteResults.length > 0 &&
            renderOption('showsVotes', 'Show votes')}
        </ChipGroup>
        {isEmpty && (
          <AppText variant="caption" tone="textTertiary">
            {source.entries.length === 0
              ? 'Add an idea first.'
              : 'No idea is selected yet. Turn off “Selected only” to share them all.'}
          </AppText>
        )}
      </ScreenFooter>
      <ScreenFooter>
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button
            label="Share or save"
            icon={ExportIcon}
            disabled={isEmpty}
            isBusy={isSharing}
            style={styles.shareButton}
            onPress={() => sharePdf(pdf)}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

// A zero basis keeps both buttons on one line with large text.
const styles = StyleSheet.create({ shareButton: { flex: 1 } });
