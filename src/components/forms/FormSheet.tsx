import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SheetTitle, useDiscardConfirmation } from '../overlay';
import { Button, ScreenFooter, ScrollBody } from '../ui';

interface FormSheetProps {
  title: string;
  message?: string;
  submitLabel?: string;
  /** While true, a dismissal asks before it discards the input. */
  isDirty: boolean;
  isSubmitting?: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** The content of a sheet that has a title, fields and one submit button. */
export function FormSheet({
  title,
  message,
  submitLabel = 'Save',
  isDirty,
  isSubmitting,
  onSubmit,
  children,
}: FormSheetProps): ReactElement {
  useDiscardConfirmation(isDirty);
  return (
    <>
      <SheetTitle title={title} message={message} />
      <ScrollBody hasMargin contentContainerStyle={styles.fields}>
        {children}
      </ScrollBody>
      <ScreenFooter>
        <Button label={submitLabel} isBusy={isSubmitting} onPress={onSubmit} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ fields: { gap: 16 } });
