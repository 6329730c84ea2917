import type { ReactElement } from 'react';
import {
  SheetTitle,
  useDiscardConfirmation,
  useOverlay,
} from '../../components/overlay';
import { Button, ScreenFooter, ScrollBody } from '../../components/ui';
import { NAME_EXPLANATION, NameField, useNameField } from '../signIn/NameField';

export function NameSheet({ name }: { name: string }): ReactElement {
  const { closeSheet } = useOverlay();
  const field = useNameField(name, closeSheet);
  useDiscardConfirmation(field.value !== name);
  return (
    <>
      <SheetTitle title="Change your name" message={NAME_EXPLANATION} />
      <ScrollBody hasMargin>
        <NameField field={field} />
      </ScrollBody>
      <ScreenFooter>
        <Button
          label="Save"
          isBusy={field.isSubmitting}
          onPress={field.submit}
        />
      </ScreenFooter>
    </>
  );
}
