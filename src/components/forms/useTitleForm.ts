import { useState, type ComponentProps } from 'react';
import { LIMITS } from '../../domain/limits';
import type { Result } from '../../domain/result';
import { validateProblem, validateTitle } from '../../domain/validation';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useSingleSuccess } from '../../hooks/useSingleSuccess';
import { getFieldError } from '../fieldError';
import { useOverlay } from '../overlay';
import type { TextField } from '../ui';

type TextFieldProps = ComponentProps<typeof TextField>;

interface TitleFormValues {
  title: string;
  problem: string;
}

interface TitleForm {
  titleFieldProps: TextFieldProps;
  problemFieldProps: TextFieldProps;
  isDirty: boolean;
  submit: () => void;
}

/**
 * The title and problem fields of a sheet. `action` receives only valid values,
 * and succeeds at most once, which closes the sheet.
 */
export function useTitleForm(
  initialValues: Partial<TitleFormValues>,
  action: (values: TitleFormValues) => Result<unknown>,
): TitleForm {
  const { title: initialTitle = '', problem: initialProblem = '' } =
    initialValues;
  const { closeSheet } = useOverlay();
  const reportRefusal = useRefusalToast();
  const [title, setTitle] = useState(initialTitle);
  const [problem, setProblem] = useState(initialProblem);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const titleResult = validateTitle(title);
  const problemResult = validateProblem(problem);

  const submit = useSingleSuccess(() => {
    setIsSubmitted(true);
    const isSaved =
      titleResult.ok &&
      problemResult.ok &&
      reportRefusal(action({ title, problem }));
    if (isSaved) {
      closeSheet();
    }
    return isSaved;
  });

  return {
    titleFieldProps: {
      label: 'Title',
      value: title,
      onChangeText: setTitle,
      characterLimit: LIMITS.titleLength,
      error: getFieldError(titleResult, isSubmitted),
      autoFocus: initialTitle === '',
      enterKeyHint: 'done',
      submitBehavior: 'submit',
      onSubmitEditing: submit,
    },
    problemFieldProps: {
      label: 'Problem (optional)',
      placeholder: 'How might we…?',
      value: problem,
      onChangeText: setProblem,
      characterLimit: LIMITS.problemLength,
      error: getFieldError(problemResult, isSubmitted),
      multiline: true,
    },
    isDirty: title !== initialTitle || problem !== initialProblem,
    submit,
  };
}
