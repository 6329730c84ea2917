import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { useEntries } from '../../techniques/common/editorContext';

const FIRST_SHOWN_COUNT = 80;

/** "82 of 100", once the limit is near. */
export function EntryLimitCount(): ReactElement | null {
  const entryCount = useEntries(entries => entries.length);
  if (entryCount < FIRST_SHOWN_COUNT) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      tone={entryCount >= LIMITS.entryCount ? 'warning' : 'textTertiary'}
      style={styles.count}
    >
      {`${entryCount} of ${LIMITS.entryCount}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: 4, textAlign: 'center' },
});
