import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  AppText,
  EmptyState,
  Screen,
  TopBar,
  useScrollEdgeProps,
} from '../../components/ui';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useAppState } from '../../store/hooks';
import { sizes } from '../../theme';
import { RecoveredTextCard } from './RecoveredTextCard';

function RecoveredTextList(): ReactElement {
  const recoveredTexts = useAppState(state => state.recoveredTexts);
  const currentTime = useCurrentTime(60_000);
  const edgeProps = useScrollEdgeProps();
  if (recoveredTexts.length === 0) {
    return (
      <EmptyState
        title="Nothing to recover"
        message="If two phones change the same words, or a file closes while you write, your text waits for you here."
      />
    );
  }
  return (
    <FlatList
      data={recoveredTexts}
      style={edgeProps.style}
      contentContainerStyle={[styles.list, edgeProps.contentContainerStyle]}
      ListHeaderComponent={
        <AppText tone="textSecondary">
          These words didn’t make it into their files, so we kept them for you.
        </AppText>
      }
      renderItem={({ item }) => (
        <RecoveredTextCard recovered={item} currentTime={currentTime} />
      )}
    />
  );
}

export function RecoveredTextScreen(): ReactElement {
  return (
    <Screen background="editorBackground">
      <TopBar title="Recovered text" />
      <RecoveredTextList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12, paddingTop: 8, paddingHorizontal: sizes.pageMargin },
});
