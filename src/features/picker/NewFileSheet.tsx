import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTitleForm } from '../../components/forms/useTitleForm';
import { useDiscardConfirmation } from '../../components/overlay';
import {
  AppText,
  Banner,
  Button,
  Chip,
  ChipGroup,
  IconTile,
  ListRow,
  ScreenFooter,
  ScrollBody,
  TextField,
} from '../../components/ui';
import { InfoIcon } from '../../components/ui/icons';
import { useActions } from '../../store/hooks';
import type { Technique } from '../../techniques/types';
import { sizes } from '../../theme';
import { createOpenEditorAction } from './editorNavigation';
import type { FilePrefill } from './filePrefill';
import { GuestOffer } from './GuestOffer';
import { useGuestCopy } from './useGuestCopy';

const MAX_CHIP_COUNT = 6;

interface NewFileSheetProps {
  technique: Technique;
  prefill: FilePrefill;
}

export function NewFileSheet({
  technique,
  prefill,
}: NewFileSheetProps): ReactElement {
  const { entries = [], projectId, guestSource, warning } = prefill;
  const actions = useActions();
  const navigation = useNavigation();
  const copyGuests = useGuestCopy();
  const [shouldCopyGuests, setShouldCopyGuests] = useState(false);

  const form = useTitleForm(prefill, values => {
    const result = actions.createFile({
      ...values,
      technique: technique.id,
      projectId,
      entries,
    });
    if (result.ok) {
      navigation.dispatch(state => createOpenEditorAction(state, result.value));
      if (guestSource && shouldCopyGuests) {
        copyGuests(guestSource.id, result.value);
      }
    }
    return result;
  });
  useDiscardConfirmation(form.isDirty);

  return (
    <>
      <ScrollBody>
        <ListRow
          leading={<IconTile icon={technique.icon} accent={technique.accent} />}
          title={`New ${technique.name} file`}
          titleLineCount={4}
          subtitle={technique.summary}
        />
        <View style={styles.fields}>
          {warning && (
            <Banner severity="warning" icon={InfoIcon} message={warning} />
          )}
          <TextField {...form.titleFieldProps} />
          <TextField {...form.problemFieldProps} />
          {entries.length > 0 && (
            <View style={styles.entries}>
              <AppText variant="caption" weight="semibold" tone="textTertiary">
                Starts with
              </AppText>
              <ChipGroup>
                {entries.slice(0, MAX_CHIP_COUNT).map(({ text }, index) => (
                  <Chip key={index} label={text} accent={technique.accent} />
                ))}
                {entries.length > MAX_CHIP_COUNT && (
                  <Chip label={`+${entries.length - MAX_CHIP_COUNT}`} />
                )}
              </ChipGroup>
            </View>
          )}
        </View>
        {guestSource && (
          <GuestOffer
            sourceFile={guestSource}
            techniqueId={technique.id}
            isOn={shouldCopyGuests}
            onChange={setShouldCopyGuests}
          />
        )}
      </ScrollBody>
      <ScreenFooter>
        <Button label="Create file" onPress={form.submit} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingVertical: 8, paddingHorizontal: sizes.pageMargin },
  entries: { gap: 8 },
});
