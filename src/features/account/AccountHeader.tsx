import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMemberIdentity } from '../../components/members';
import { useOverlay } from '../../components/overlay';
import {
  AppText,
  Avatar,
  Button,
  Card,
  IconButton,
  ListRow,
} from '../../components/ui';
import { PencilSimpleIcon } from '../../components/ui/icons';
import type { User } from '../../domain/types';
import { sizes } from '../../theme';
import { NameSheet } from './NameSheet';

export function ProfileRow({ user }: { user: User }): ReactElement {
  const { openSheet } = useOverlay();
  const identity = getMemberIdentity([{ ...user, userId: user.id }], user.id);
  return (
    <ListRow
      title={user.displayName || 'No name yet'}
      subtitle={user.email}
      leading={<Avatar {...identity} size={52} />}
      accessory={
        <IconButton
          icon={PencilSimpleIcon}
          label="Change your name"
          size={20}
          onPress={() =>
            openSheet({
              label: 'Change your name',
              content: <NameSheet name={user.displayName} />,
            })
          }
        />
      }
    />
  );
}

export function SignInCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          Your ideas on every phone
        </AppText>
        <AppText tone="textSecondary">
          Sign in to save files to the cloud and write with other people. Until
          then, they stay on this phone.
        </AppText>
      </View>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 16,
    marginTop: 8,
    marginHorizontal: sizes.pageMargin,
    padding: 16,
  },
  text: { gap: 4 },
});
