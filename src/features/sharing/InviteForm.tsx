import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  useFormField,
  type FormField,
} from '../../components/forms/useFormField';
import { useOverlay } from '../../components/overlay';
import { Button, SectionHeader, SegmentedControl } from '../../components/ui';
import { SUCCESS } from '../../domain/result';
import type { GuestRole } from '../../domain/types';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useActions } from '../../store/hooks';
import { sizes } from '../../theme';
import { EmailField } from '../signIn/EmailField';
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
      <View style={styles.row}>
        <View style={styles.field}>
          <EmailField
            label="Guest’s e-mail address"
            isLabelHidden
            placeholder="E-mail address"
            autoComplete="off"
            value={field.value}
            error={field.error}
            onChangeText={field.setValue}
            onSubmitEditing={() => field.submit()}
          />
        </View>
        <Button
          label="Invite"
          disabled={isOffline}
          isBusy={field.isSubmitting}
          fillsRow
          onPress={field.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 8,
    paddingHorizontal: sizes.pageMargin,
  },
  // The field takes the free width, and the button wraps where large text leaves it under 180.
  field: { flexGrow: 1_000, flexBasis: 180 },
});
