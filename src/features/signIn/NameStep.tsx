import type { ReactElement } from 'react';
import { Button } from '../../components/ui';
import { FormPage } from '../../components/forms/FormPage';
import { NAME_EXPLANATION, NameField, useNameField } from './NameField';

export function NameStep({ onSaved }: { onSaved: () => void }): ReactElement {
  const field = useNameField('', onSaved);
  return (
    <FormPage title="What should we call you?" message={NAME_EXPLANATION}>
      <NameField field={field} />
      <Button
        label="Continue"
        isBusy={field.isSubmitting}
        onPress={field.submit}
      />
    </FormPage>
  );
}
