import type { ReactElement } from 'react';
import { FormSheet } from '../../components/forms/FormSheet';
import { useFormField } from '../../components/forms/useFormField';
import { useOverlay } from '../../components/overlay';
import { TextField } from '../../components/ui';
import { createRefusal } from '../../domain/result';
import type { Entry } from '../../domain/types';
import { useActions } from '../../store/hooks';
import { describeDuplicateWord, findWord } from './wordEntries';

interface EditWordSheetProps {
  word: Entry;
  otherWords: readonly Entry[];
}

export function EditWordSheet({
  word,
  otherWords,
}: EditWordSheetProps): ReactElement {
  const actions = useActions();
  const { closeSheet } = useOverlay();
  const field = useFormField(word.text, async text => {
    const result = findWord(otherWords, text)
      ? createRefusal('invalidInput', describeDuplicateWord(text))
      : actions.updateEntry(
          word.fileId,
          word.id,
          { text },
          { text: word.text },
        );
    if (result.ok) {
      closeSheet();
    }
    return result;
  });

  return (
    <FormSheet
      title="Edit word"
      isDirty={field.value !== word.text}
      onSubmit={field.submit}
    >
      <TextField
        label="Word"
        isLabelHidden
        value={field.value}
        error={field.error}
        onChangeText={field.setValue}
        onSubmitEditing={() => field.submit()}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        submitBehavior="submit"
      />
    </FormSheet>
  );
}
