import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { formatCount, formatRelativeTime } from '../../components/formatting';
import {
  IconTile,
  ListRow,
  SectionHeader,
  Separator,
} from '../../components/ui';
import { CaretDownIcon, StackIcon } from '../../components/ui/icons';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useActions } from '../../store/hooks';
import {
  selectEntries,
  selectProjectFiles,
  selectSharedFiles,
  selectUserId,
} from '../../store/selectors';
import type { AppState } from '../../store/state';
import { useTheme } from '../../theme';
import { FileCounter } from './FileCounter';
import { FileRow } from './FileRow';
import { FirstSteps, NoOwnFiles } from './FirstSteps';
import {
  listHomeItems,
  selectRecentFile,
  selectSyncMark,
  type HomeItem,
} from './homeModel';
import { HomeNotices } from './HomeNotices';
import { RecentFileCard } from './RecentFileCard';

const CLOCK_INTERVAL_MS = 60_000;
/** Fills a tablet's screen in the first render. */
const INITIAL_ITEM_COUNT = 20;

export function HomeList({ state }: { state: AppState }): ReactElement {
  const actions = useActions();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const [refreshFiles, isRefreshing] = useExclusiveAction(actions.syncNow);
  const [areProjectsExpanded, setAreProjectsExpanded] = useState(false);
  const recentFile = selectRecentFile(state);

  function renderItem({ item }: { item: HomeItem }): ReactElement {
    switch (item.type) {
      case 'sectionHeader':
        return <SectionHeader title={item.title} />;
      case 'project':
        return (
          <ListRow
            leading={<IconTile icon={StackIcon} />}
            title={item.project.title}
            subtitle={formatCount(
              selectProjectFiles(state, item.project.id).length,
              'file',
            )}
            hasChevron
            onPress={() =>
              navigation.navigate('Project', { projectId: item.project.id })
            }
          />
        );
      case 'moreProjects':
        return (
          <ListRow
            leading={<IconTile icon={CaretDownIcon} />}
            title={`Show ${item.hiddenCount} more projects`}
            tone="textSecondary"
            onPress={() => setAreProjectsExpanded(true)}
          />
        );
      case 'ownFilesHeader':
        return (
          <SectionHeader
            title="My files"
            trailing={<FileCounter fileCount={item.fileCount} />}
          />
        );
      case 'file':
        return (
          <FileRow
            file={item.file}
            entries={selectEntries(state, item.file.id)}
            relativeTime={formatRelativeTime(item.file.updatedAt, currentTime)}
            syncMark={selectSyncMark(state, item.file.id)}
            userId={selectUserId(state)}
          />
        );
      case 'emptyState':
        return (
          <NoOwnFiles
            isSignedIn={state.session !== null}
            isCompact={selectSharedFiles(state).length > 0}
          />
        );
      case 'firstSteps':
        return <FirstSteps isSignedIn={state.session !== null} />;
      case 'combine':
        return (
          <View style={styles.combine}>
            <Separator />
            <ListRow
              leading={<IconTile icon={StackIcon} />}
              title="Combine files"
              subtitle="Group them in a project, or merge their ideas"
              hasChevron
              onPress={() => navigation.navigate('Combine')}
            />
          </View>
        );
    }
  }

  return (
    <FlatList
      data={listHomeItems(state, areProjectsExpanded)}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ITEM_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          <HomeNotices state={state} />
          {recentFile && (
            <RecentFileCard
              file={recentFile}
              entries={selectEntries(state, recentFile.id)}
            />
          )}
        </>
      }
      refreshControl={
        state.session ? (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshFiles}
            tintColor={colors.textTertiary}
            colors={[colors.textPrimary]}
            progressBackgroundColor={colors.card}
          />
        ) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ combine: { gap: 8, paddingVertical: 8 } });
