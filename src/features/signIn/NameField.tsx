import type { ReactElement } from 'react';
import { TextField } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { useActions } from '../../store/hooks';
import {
  useFormField,
  type FormField,
} from '../../components/forms/useFormField';

export const NAME_EXPLANATION =
  'Your name appears beside what you write in shared files.';

export function useNameField(
  initialName: string,
  onSaved: () => void,
): FormField {
  const actions = useActions();
  return useFormField(initialName, async name => {
    const result = await actions.updateDisplayName(name);
    if (result.ok) {
      onSaved();
    }
    return result;
  });
}

export function NameField({ field }: { field: FormField }): ReactElement {
  return (
    <TextField
      label="Your name"
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
      submitBehavior="submit"
      characterLimit={LIMITS.displayNameLength}
      value={field.value}
      error={field.error}
      onChangeText={field.setValue}
      onSubmitEditing={() => field.submit()}
    />
  );
}
