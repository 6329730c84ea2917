import type { ReactElement } from 'react';
import { FormPage } from '../../components/forms/FormPage';
import { Button } from '../../components/ui';
import { NAME_EXPLANATION, NameField } from './NameField';
import { useNameField } from './useNameField';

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
