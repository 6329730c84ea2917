import { useState } from 'react';
import type { Refusal, Result } from '../../domain/result';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';

export interface FormField {
  value: string;
  /** Why the last submission failed. Editing the value clears it. */
  refusal: Refusal | null;
  error: string | null;
  isSubmitting: boolean;
  setValue: (value: string) => void;
  /** Submits `value`, which the field then shows, or else its current value. */
  submit: (value?: string) => Promise<void>;
}

/** The state of a one-field form that `action` submits. */
export function useFormField(
  initialValue: string,
  action: (value: string) => Promise<Result<unknown>>,
): FormField {
  const [value, setValue] = useState(initialValue);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [submit, isSubmitting] = useExclusiveAction(
    async (submittedValue: string = value) => {
      setValue(submittedValue);
      setRefusal(null);
      const result = await action(submittedValue);
      setRefusal(result.ok ? null : result);
    },
  );
  return {
    value,
    refusal,
    error: refusal?.message ?? null,
    isSubmitting,
    submit,
    setValue: nextValue => {
      setValue(nextValue);
      setRefusal(null);
    },
  };
}
