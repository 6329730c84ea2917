import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, EmptyState, Screen, TopBar } from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppState } from '../../store/hooks';
import { sizes } from '../../theme';
import { RecoveredTextCard } from './RecoveredTextCard';

export function RecoveredTextScreen(): ReactElement {
  const recoveredTexts = useAppState(state => state.recoveredTexts);
  const currentTime = useCurrentTime(60_000);
  return (
    <Screen background="editorBackground">
      <TopBar title="Recovered text" />
      {recoveredTexts.length === 0 ? (
        <EmptyState
          title="Nothing to recover"
          message="If two phones change the same words, or a file closes while you write, your text waits for you here."
        />
      ) : (
        <FlatList
          data={recoveredTexts}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <AppText tone="textSecondary">
              These words didn’t make it into their files, so we kept them for
              you.
            </AppText>
          }
          renderItem={({ item }) => (
            <RecoveredTextCard recovered={item} currentTime={currentTime} />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingVertical: 8, paddingHorizontal: sizes.pageMargin },
});
