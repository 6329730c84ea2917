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
import { LIMITS } from '../../domain/limits';
import type { IdeaFile } from '../../domain/types';
import { validateTitle } from '../../domain/validation';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { getFieldError } from '../../components/fieldError';

export function RenameSheet({ file }: { file: IdeaFile }): ReactElement {
  const actions = useActions();
  const { closeSheet } = useOverlay();
  const reportRefusal = useRefusalToast();
  const [title, setTitle] = useState(file.title);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const titleResult = validateTitle(title);
  useDiscardConfirmation(title !== file.title);

  function saveTitle(): void {
    setIsSubmitted(true);
    if (
      titleResult.ok &&
      reportRefusal(
        actions.updateFile(file.id, { title }, { title: file.title }),
      )
    ) {
      closeSheet();
    }
  }

  return (
    <>
      <SheetTitle title="Rename file" />
      <ScrollBody hasMargin>
        <TextField
          label="Title"
          value={title}
          onChangeText={setTitle}
          characterLimit={LIMITS.titleLength}
          error={getFieldError(titleResult, isSubmitted)}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={saveTitle}
        />
      </ScrollBody>
      <ScreenFooter>
        <Button label="Save" onPress={saveTitle} />
      </ScreenFooter>
    </>
  );
}
