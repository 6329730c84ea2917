import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDiscardConfirmation, useOverlay } from '../../components/overlay';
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
import { LIMITS } from '../../domain/limits';
import { validateProblem, validateTitle } from '../../domain/validation';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useSingleSuccess } from '../../hooks/useSingleSuccess';
import { useActions } from '../../store/hooks';
import type { Technique } from '../../techniques/types';
import { sizes } from '../../theme';
import type { FilePrefill } from './continuation';
import { createOpenEditorAction } from './editorNavigation';
import { getFieldError } from '../../components/fieldError';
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
  const {
    title: initialTitle = '',
    problem: initialProblem = '',
    entries = [],
    projectId,
    guestSource,
    warning,
  } = prefill;
  const actions = useActions();
  const navigation = useNavigation();
  const { closeSheet } = useOverlay();
  const reportRefusal = useRefusalToast();
  const copyGuests = useGuestCopy();
  const [title, setTitle] = useState(initialTitle);
  const [problem, setProblem] = useState(initialProblem);
  const [shouldCopyGuests, setShouldCopyGuests] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const titleResult = validateTitle(title);
  const problemResult = validateProblem(problem);
  useDiscardConfirmation(title !== initialTitle || problem !== initialProblem);

  const createFile = useSingleSuccess(() => {
    setIsSubmitted(true);
    if (!titleResult.ok || !problemResult.ok) {
      return false;
    }
    const result = actions.createFile({
      technique: technique.id,
      title,
      problem,
      projectId,
      entries,
    });
    if (!reportRefusal(result)) {
      return false;
    }
    closeSheet();
    navigation.dispatch(state => createOpenEditorAction(state, result.value));
    if (guestSource && shouldCopyGuests) {
      copyGuests(guestSource.id, result.value);
    }
    return true;
  });

  return (
    <>
      <ScrollBody>
        <ListRow
          leading={<IconTile icon={technique.icon} accent={technique.accent} />}
          title={`New ${technique.name} file`}
          subtitle={technique.summary}
        />
        <View style={styles.fields}>
          {warning && (
            <Banner severity="warning" icon={InfoIcon} message={warning} />
          )}
          <TextField
            label="Title"
            value={title}
            onChangeText={setTitle}
            characterLimit={LIMITS.titleLength}
            error={getFieldError(titleResult, isSubmitted)}
            autoFocus={initialTitle === ''}
            returnKeyType="go"
            submitBehavior="submit"
            onSubmitEditing={createFile}
          />
          <TextField
            label="Problem (optional)"
            placeholder="How might we…?"
            value={problem}
            onChangeText={setProblem}
            characterLimit={LIMITS.problemLength}
            error={getFieldError(problemResult, isSubmitted)}
            multiline
          />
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
        <Button label="Create file" onPress={createFile} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 16, paddingVertical: 8, paddingHorizontal: sizes.pageMargin },
  entries: { gap: 8 },
});
