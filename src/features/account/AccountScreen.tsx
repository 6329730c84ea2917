import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ListRow,
  Screen,
  ScrollBody,
  SectionHeader,
  SegmentedControl,
  Separator,
  TopBar,
} from '../../components/ui';
import {
  DownloadSimpleIcon,
  FileTextIcon,
  ShieldCheckIcon,
  SignOutIcon,
  TrashIcon,
} from '../../components/ui/icons';
import type { Appearance } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/hooks';
import { sizes } from '../../theme';
import { EditionSection } from './EditionSection';
import { ProfileRow } from './ProfileRow';
import { SignInCard } from './SignInCard';
import { SyncSection } from './SyncSection';
import { useSessionDialogs } from './useSessionDialogs';

const APPEARANCE_OPTIONS: readonly { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const actions = useActions();
  const user = useAppState(state => state.session?.user);
  const appearance = useAppState(state => state.preferences.appearance);
  return (
    <Screen>
      <TopBar title="Account" />
      <ScrollBody>
        {user ? <ProfileRow user={user} /> : <SignInCard />}
        <SyncSection />
        <EditionSection />

        <SectionHeader title="Appearance" />
        <View style={styles.inset}>
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={appearance}
            onChange={value => actions.setPreferences({ appearance: value })}
          />
        </View>

        <View style={styles.group}>
          <ListRow
            title="Back up and restore"
            icon={DownloadSimpleIcon}
            hasChevron
            onPress={() => navigation.navigate('Backup')}
          />
          <Separator />
          <ListRow
            title="Privacy"
            icon={ShieldCheckIcon}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <Separator />
          <ListRow
            title="Licences"
            icon={FileTextIcon}
            hasChevron
            onPress={() => navigation.navigate('Licenses')}
          />
        </View>
        {user && <SessionRows />}
      </ScrollBody>
    </Screen>
  );
}

function SessionRows(): ReactElement {
  const { confirmSignOut, confirmDeletion, isDeleting } = useSessionDialogs();
  return (
    <View style={styles.group}>
      <ListRow
        title="Sign out"
        icon={SignOutIcon}
        disabled={isDeleting}
        onPress={confirmSignOut}
      />
      <Separator />
      <ListRow
        title={
          isDeleting ? 'Deleting your account…' : 'Delete my account and data'
        }
        icon={TrashIcon}
        tone="danger"
        disabled={isDeleting}
        onPress={confirmDeletion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: sizes.pageMargin },
  group: { marginTop: 16 },
});
