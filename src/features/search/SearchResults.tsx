import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, Keyboard } from 'react-native';
import { formatCount } from '../../components/formatting';
import {
  EmptyState,
  SectionHeader,
  useScrollEdgeProps,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { AppState } from '../../store/state';
import {
  countMatches,
  listSearchItems,
  searchFiles,
  type SearchItem,
} from './searchModel';
import { SearchRow } from './SearchRow';
import { parseQuery } from './textMatching';

const NO_MATCHES_TITLE = 'Nothing found';

interface SearchResultsProps {
  state: AppState;
  query: string;
}

export function SearchResults({
  state,
  query,
}: SearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const edgeProps = useScrollEdgeProps();
  const [expandedFileIds, setExpandedFileIds] = useState<string[]>([]);
  const terms = parseQuery(query);
  const matches = searchFiles(state, terms);
  const summary =
    matches.length === 0
      ? NO_MATCHES_TITLE
      : `${formatCount(countMatches(matches), 'match', 'matches')} in ${formatCount(matches.length, 'file')}`;
  useAnnouncement(summary);

  function selectItem(item: SearchItem): void {
    const fileId = item.file.id;
    if (item.type === 'moreExcerpts') {
      setExpandedFileIds([...expandedFileIds, fileId]);
      return;
    }
    const entryId = item.type === 'excerpt' ? item.excerpt.entryId : null;
    Keyboard.dismiss();
    navigation.navigate('Editor', { fileId, entryId: entryId ?? undefined });
  }

  return (
    <FlatList
      {...edgeProps}
      data={listSearchItems(matches, expandedFileIds)}
      renderItem={({ item }) => (
        <SearchRow item={item} terms={terms} onPress={() => selectItem(item)} />
      )}
      initialNumToRender={10}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        matches.length > 0 ? <SectionHeader title={summary} /> : null
      }
      ListEmptyComponent={
        <EmptyState
          title={NO_MATCHES_TITLE}
          message="Search looks in titles, problems and entries. Try fewer words, or different ones."
        />
      }
    />
  );
}
