import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton } from '../../components/ui';
import { QuestionIcon, UserCircleIcon } from '../../components/ui/icons';
import type { SyncStatus } from '../../domain/syncStatus';
import { sizes } from '../../theme';
import { SyncStatusLabel } from '../sync/SyncStatusLabel';

interface HomeHeaderProps {
  syncState: SyncStatus['state'] | null;
}

export function HomeHeader({ syncState }: HomeHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          Sparkfold
        </AppText>
        {syncState && <SyncStatusLabel state={syncState} />}
      </View>
      <IconButton
        icon={QuestionIcon}
        label="Help"
        size={24}
        onPress={() => navigation.navigate('HelpIndex')}
      />
      <IconButton
        icon={UserCircleIcon}
        label="Account"
        size={24}
        onPress={() => navigation.navigate('Account')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingStart: sizes.pageMargin,
    paddingEnd: 6,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 8,
    paddingEnd: 8,
  },
});
