import type { ReactElement } from 'react';
import { FormSheet } from '../../components/forms/FormSheet';
import { useOverlay } from '../../components/overlay';
import { NAME_EXPLANATION, NameField } from '../signIn/NameField';
import { useNameField } from '../signIn/useNameField';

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
