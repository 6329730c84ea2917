import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useOverlay } from '../../components/overlay';
import { Button, SectionHeader, SegmentedControl } from '../../components/ui';
import { SUCCESS } from '../../domain/result';
import type { GuestRole } from '../../domain/types';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { sizes } from '../../theme';
import { EmailField } from '../signIn/EmailField';
import {
  useFormField,
  type FormField,
} from '../../components/forms/useFormField';
import { GUEST_ROLES, ROLE_LABELS } from './roles';
import type { SharedFile } from './useSharedFile';

const ROLE_OPTIONS = GUEST_ROLES.map(value => ({
  value,
  label: ROLE_LABELS[value],
}));

interface InviteFormProps {
  file: SharedFile;
  isOffline: boolean;
}

export function InviteForm({ file, isOffline }: InviteFormProps): ReactElement {
  const actions = useActions();
  const { showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const [chosenRole, setChosenRole] = useState<GuestRole>('editor');

  const field: FormField = useFormField('', async email => {
    const role = file.collaborative ? chosenRole : 'viewer';
    const result = await actions.inviteGuest(file.id, email, role);
    if (!result.ok && result.reason === 'invalidInput') {
      return result;
    }
    if (reportRefusal(result)) {
      field.setValue('');
      Keyboard.dismiss();
      showToast({ message: `Invited ${email.trim()}.` });
    }
    return SUCCESS;
  });

  return (
    <>
      <SectionHeader
        title="Invite by e-mail"
        detail={file.collaborative ? undefined : 'As a viewer'}
        trailing={
          file.collaborative && (
            <SegmentedControl
              label="Invite as"
              isCompact
              options={ROLE_OPTIONS}
              value={chosenRole}
              onChange={setChosenRole}
            />
          )
        }
      />
      <View style={styles.body}>
        <EmailField
          label="Guest’s e-mail address"
          isLabelHidden
          autoComplete="off"
          value={field.value}
          error={field.error}
          onChangeText={field.setValue}
          onSubmitEditing={() => field.submit()}
          accessory={
            <Button
              label="Invite"
              disabled={isOffline}
              isBusy={field.isSubmitting}
              onPress={field.submit}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: sizes.pageMargin },
});
