import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Glyph } from '../../components/ui';
import {
  CloudArrowUpIcon,
  CloudCheckIcon,
  CloudSlashIcon,
  CloudWarningIcon,
  DeviceMobileIcon,
  type Icon,
} from '../../components/ui/icons';
import type { SyncStatus } from '../../domain/syncStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ColorName } from '../../theme';

export const SYNC_STATE_DISPLAY: Record<
  SyncStatus['state'],
  { label: string; icon: Icon; tone: ColorName }
> = {
  saved: { label: 'Saved', icon: CloudCheckIcon, tone: 'textTertiary' },
  savedLocally: {
    label: 'Saved on this phone',
    icon: DeviceMobileIcon,
    tone: 'textTertiary',
  },
  saving: { label: 'Saving', icon: CloudArrowUpIcon, tone: 'textTertiary' },
  offline: { label: 'Offline', icon: CloudSlashIcon, tone: 'warning' },
  error: { label: 'Error', icon: CloudWarningIcon, tone: 'danger' },
};

interface SyncStatusLabelProps {
  state: SyncStatus['state'];
}

export function SyncStatusLabel({ state }: SyncStatusLabelProps): ReactElement {
  const { label, icon, tone } = SYNC_STATE_DISPLAY[state];
  // Announcing Saving and Saved would interrupt the reader after every edit.
  useAnnouncement(state === 'offline' || state === 'error' ? label : null);
  return (
    <View accessible role="status" aria-label={label} style={styles.row}>
      <Glyph icon={icon} size={17} tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
