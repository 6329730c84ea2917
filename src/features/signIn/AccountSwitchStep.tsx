import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormPage } from '../../components/forms/FormPage';
import { Button } from '../../components/ui';
import type { User } from '../../domain/types';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useAppStore } from '../../store/hooks';
import {
  describeUnsyncedWork,
  type UnsyncedSummary,
} from '../account/unsyncedWork';

interface AccountSwitchStepProps {
  unsynced: UnsyncedSummary;
  onSignedIn: (user: User) => void;
  onCancel: () => void;
}

/** Shown when another user signs in while an expired session still has unsynced work. */
export function AccountSwitchStep({
  unsynced,
  onSignedIn,
  onCancel,
}: AccountSwitchStepProps): ReactElement {
  const { store, actions } = useAppStore();
  const reportRefusal = useRefusalToast();
  // The session changes during the switch, and the message must not change with it.
  const [previousEmail] = useState(() => store.getState().session?.user.email);
  useEffect(() => actions.cancelAccountSwitch, [actions]);

  const [switchAccount] = useExclusiveAction(
    async (keepLocalCopies: boolean) => {
      const result = await actions.confirmAccountSwitch({ keepLocalCopies });
      if (reportRefusal(result)) {
        onSignedIn(result.value);
      } else {
        onCancel();
      }
    },
  );

  return (
    <FormPage
      title="Switch accounts?"
      message={`This phone has ${describeUnsyncedWork(unsynced)} from ${previousEmail}. To sync that work, go back and sign in with that address.`}
    >
      <View style={styles.buttons}>
        <Button
          label="Keep on this phone and switch"
          onPress={() => switchAccount(true)}
        />
        <Button
          label="Discard and switch"
          variant="danger"
          onPress={() => switchAccount(false)}
        />
        <Button label="Go back" variant="secondary" onPress={onCancel} />
      </View>
    </FormPage>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 } });
