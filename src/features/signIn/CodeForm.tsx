import type { ReactElement } from 'react';
import type { FormField } from '../../components/forms/useFormField';
import { Button, ButtonRow } from '../../components/ui';
import { CodeField, type CodeInputProps } from './CodeField';
import { PasteButton, type CodePasteProps } from './PasteButton';

interface CodeFormProps extends CodeInputProps, CodePasteProps {
  field: FormField;
  submitLabel: string;
}

/** The field and buttons for a sign-in code or a join code. */
export function CodeForm({
  field,
  submitLabel,
  findCode,
  missingCodeMessage,
  ...inputProps
}: CodeFormProps): ReactElement {
  return (
    <>
      <CodeField
        {...inputProps}
        code={field.value}
        error={field.error}
        onChange={field.setValue}
        onSubmit={field.submit}
      />
      <ButtonRow>
        <PasteButton
          findCode={findCode}
          missingCodeMessage={missingCodeMessage}
          onPaste={field.submit}
        />
        <Button
          label={submitLabel}
          isBusy={field.isSubmitting}
          onPress={field.submit}
          fillsRow
        />
      </ButtonRow>
    </>
  );
}
