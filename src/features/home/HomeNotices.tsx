import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import {
  AppText,
  Card,
  IconTile,
  ListRow,
  ProgressBar,
} from '../../components/ui';
import { ClockCounterClockwiseIcon } from '../../components/ui/icons';
import type { DownloadProgress } from '../../domain/syncStatus';
import type { AppState } from '../../store/state';
import { sizes, statusAccents } from '../../theme';
import { SyncErrorBanner } from '../sync/SyncErrorBanner';

/** A sync error, a running download and recovered text, each only while it exists. */
export function HomeNotices({ state }: { state: AppState }): ReactElement {
  const navigation = useNavigation();
  const { syncStatus, downloadProgress, recoveredTexts } = state;
  return (
    <>
      {syncStatus.state === 'error' && (
        <View style={styles.notice}>
          <SyncErrorBanner status={syncStatus} />
        </View>
      )}
      {downloadProgress && <DownloadCard {...downloadProgress} />}
      {recoveredTexts.length > 0 && (
        <ListRow
          leading={
            <IconTile
              icon={ClockCounterClockwiseIcon}
              accent={statusAccents.warning}
            />
          }
          title="Recovered text"
          subtitle={`${formatCount(recoveredTexts.length, 'piece')} of your writing to look over`}
          hasChevron
          onPress={() => navigation.navigate('RecoveredText')}
        />
      )}
    </>
  );
}

function DownloadCard({
  completedCount,
  totalCount,
}: DownloadProgress): ReactElement {
  const label = 'Downloading your files';
  return (
    <Card style={[styles.notice, styles.download]}>
      <View style={styles.downloadText}>
        <AppText weight="medium">{label}</AppText>
        <AppText tone="textTertiary">{`${completedCount} of ${totalCount}`}</AppText>
      </View>
      <ProgressBar label={label} fraction={completedCount / totalCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 8, marginBottom: 4, marginHorizontal: sizes.pageMargin },
  download: { gap: 10, padding: 14 },
  downloadText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
