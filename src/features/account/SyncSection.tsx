import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../components/formatting';
import { Glyph, ListRow, SectionHeader, Separator } from '../../components/ui';
import {
  ClockCounterClockwiseIcon,
  UploadSimpleIcon,
} from '../../components/ui/icons';
import type { SyncStatus } from '../../domain/syncStatus';
import { useAppState } from '../../store/hooks';
import { selectLocalFiles } from '../../store/selectors';
import { sizes } from '../../theme';
import { SyncErrorBanner } from '../sync/SyncErrorBanner';
import { SYNC_STATE_DISPLAY } from '../sync/SyncStatusLabel';

function describeStatus({
  state,
  pendingCount,
}: SyncStatus): string | undefined {
  if (pendingCount > 0) {
    return `${formatCount(pendingCount, 'change')} waiting`;
  }
  return state === 'saved' ? 'Your account is up to date' : undefined;
}

export function SyncSection(): ReactElement {
  const navigation = useNavigation();
  const { status, uploadableCount, recoveredCount } = useAppState(state => ({
    status: state.syncStatus,
    uploadableCount: state.session ? selectLocalFiles(state).length : 0,
    recoveredCount: state.recoveredTexts.length,
  }));
  const { label, icon, tone } = SYNC_STATE_DISPLAY[status.state];
  const iconTone = status.state === 'saved' ? 'success' : tone;
  return (
    <>
      <SectionHeader title="Sync" />
      <ListRow
        title={label}
        subtitle={status.cause === null ? describeStatus(status) : undefined}
        leading={<Glyph icon={icon} size={22} tone={iconTone} />}
      />
      {status.cause === null ? (
        <Separator />
      ) : (
        <View style={styles.banner}>
          <SyncErrorBanner status={status} />
        </View>
      )}
      {uploadableCount > 0 && (
        <>
          <ListRow
            title="Upload files from this phone"
            titleLineCount={3}
            icon={UploadSimpleIcon}
            value={String(uploadableCount)}
            hasChevron
            onPress={() => navigation.navigate('UploadFiles')}
          />
          <Separator />
        </>
      )}
      <ListRow
        title="Recovered text"
        icon={ClockCounterClockwiseIcon}
        value={recoveredCount > 0 ? String(recoveredCount) : undefined}
        hasChevron
        onPress={() => navigation.navigate('RecoveredText')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: sizes.pageMargin, paddingBottom: 4 },
});
