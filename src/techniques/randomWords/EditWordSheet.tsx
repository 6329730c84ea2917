import { useState, type ReactElement } from 'react';
import {
  SheetTitle,
  useDiscardConfirmation,
  useOverlay,
} from '../../components/overlay';
import {
  Button,
  ScreenFooter,
  ScrollBody,
  TextField,
} from '../../components/ui';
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
  const [text, setText] = useState(word.text);
  const [error, setError] = useState<string | null>(null);
  useDiscardConfirmation(text !== word.text);

  function saveWord(): void {
    if (findWord(otherWords, text)) {
      setError(describeDuplicateWord(text));
      return;
    }
    const result = actions.updateEntry(
      word.fileId,
      word.id,
      { text },
      { text: word.text },
    );
    if (result.ok) {
      closeSheet();
    } else {
      setError(result.message);
    }
  }

  return (
    <>
      <SheetTitle title="Edit word" />
      <ScrollBody hasMargin>
        <TextField
          label="Word"
          isLabelHidden
          value={text}
          error={error}
          onChangeText={nextText => {
            setError(null);
            setText(nextText);
          }}
          onSubmitEditing={saveWord}
          autoFocus
          autoCapitalize="none"
          enterKeyHint="done"
        />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Save" onPress={saveWord} />
      </ScreenFooter>
    </>
  );
}
