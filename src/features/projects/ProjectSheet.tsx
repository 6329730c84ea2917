import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
import type { Result } from '../../domain/result';
import type { ProjectFields } from '../../domain/types';
import { validateProblem, validateTitle } from '../../domain/validation';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useSingleSuccess } from '../../hooks/useSingleSuccess';
import { getFieldError } from '../../components/fieldError';

interface ProjectSheetProps {
  heading: string;
  submitLabel: string;
  initialFields?: ProjectFields;
  onSubmit: (fields: ProjectFields) => Result<unknown>;
}

export function ProjectSheet({
  heading,
  submitLabel,
  initialFields = { title: '', problem: '' },
  onSubmit,
}: ProjectSheetProps): ReactElement {
  const { closeSheet } = useOverlay();
  const reportRefusal = useRefusalToast();
  const [title, setTitle] = useState(initialFields.title);
  const [problem, setProblem] = useState(initialFields.problem);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const titleResult = validateTitle(title);
  const problemResult = validateProblem(problem);
  useDiscardConfirmation(
    title !== initialFields.title || problem !== initialFields.problem,
  );

  const submitFields = useSingleSuccess(() => {
    setIsSubmitted(true);
    const isSaved =
      titleResult.ok &&
      problemResult.ok &&
      reportRefusal(onSubmit({ title, problem }));
    if (isSaved) {
      closeSheet();
    }
    return isSaved;
  });

  return (
    <>
      <SheetTitle title={heading} />
      <ScrollBody hasMargin contentContainerStyle={styles.fields}>
        <TextField
          label="Title"
          value={title}
          onChangeText={setTitle}
          characterLimit={LIMITS.titleLength}
          error={getFieldError(titleResult, isSubmitted)}
          autoFocus={initialFields.title === ''}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={submitFields}
        />
        <TextField
          label="The larger problem (optional)"
          placeholder="How might we…?"
          value={problem}
          onChangeText={setProblem}
          characterLimit={LIMITS.problemLength}
          error={getFieldError(problemResult, isSubmitted)}
          multiline
        />
      </ScrollBody>
      <ScreenFooter>
        <Button label={submitLabel} onPress={submitFields} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: 16 } });
