import type { ReactElement } from 'react';
import type { FormField } from '../../components/forms/useFormField';
import { TextField } from '../../components/ui';
import { LIMITS } from '../../domain/limits';

export const NAME_EXPLANATION =
  'It appears beside what you write in shared files.';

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
