import type { ReactElement } from 'react';
import { useOverlay } from '../../components/overlay';
import { FormSheet } from '../../components/forms/FormSheet';
import { NAME_EXPLANATION, NameField, useNameField } from '../signIn/NameField';

export function NameSheet({ name }: { name: string }): ReactElement {
  const { closeSheet } = useOverlay();
  const field = useNameField(name, closeSheet);
  return (
    <FormSheet
      title="Change your name"
      message={NAME_EXPLANATION}
      isDirty={field.value !== name}
      isSubmitting={field.isSubmitting}
      onSubmit={field.submit}
    >
      <NameField field={field} />
    </FormSheet>
  );
}
