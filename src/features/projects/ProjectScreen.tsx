import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  EmptyState,
  Glyph,
  IconButton,
  Screen,
  ScreenFooter,
  ScrollBody,
  TopBar,
  Touchable,
} from '../../components/ui';
import { DotsThreeIcon, PlusIcon, StackIcon } from '../../components/ui/icons';
import type { Project } from '../../domain/types';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useFocusedState } from '../../hooks/useFocusedState';
import type { ScreenProps } from '../../navigation/routes';
import { selectEntries, selectProjectFiles } from '../../store/selectors';
import type { AppState } from '../../store/state';
import { ProjectFileCard } from './ProjectFileCard';
import { summarizeResults } from './projectModel';
import { useProjectActions } from './useProjectActions';

export function ProjectScreen({
  route: { params },
}: ScreenProps<'Project'>): ReactElement {
  const state = useFocusedState();
  const project = state.projects[params.projectId];
  useCloseWhen(project === undefined);
  return (
    <Screen background="editorBackground">
      {project && <ProjectView state={state} project={project} />}
    </Screen>
  );
}

interface ProjectViewProps {
  state: AppState;
  project: Project;
}

function ProjectView({ state, project }: ProjectViewProps): ReactElement {
  const navigation = useNavigation();
  const { openEditSheet, openProjectMenu, openFileMenu, addFile } =
    useProjectActions(project);
  const contents = selectProjectFiles(state, project.id).map(file => ({
    file,
    entries: selectEntries(state, file.id),
  }));
  const resultFileIds = contents
    .filter(content => summarizeResults(content) !== '')
    .map(({ file }) => file.id);

  return (
    <>
      <TopBar
        trailing={
          <IconButton
            icon={DotsThreeIcon}
            label="Project menu"
            onPress={openProjectMenu}
          />
        }
      />
      <ScrollBody hasMargin contentContainerStyle={styles.body}>
        <View style={styles.header}>
          <View style={styles.kind}>
            <Glyph icon={StackIcon} size={16} tone="textTertiary" />
            <AppText variant="caption" weight="semibold" tone="textTertiary">
              Project
            </AppText>
          </View>
          <Touchable
            accessibilityHint="Edits the title and problem"
            onPress={openEditSheet}
            style={styles.fields}
          >
            <AppText variant="title">{project.title}</AppText>
            <AppText tone={project.problem ? 'textSecondary' : 'textTertiary'}>
              {project.problem || 'Add a problem'}
            </AppText>
          </Touchable>
        </View>
        {contents.map(content => (
          <ProjectFileCard
            key={content.file.id}
            {...content}
            onOpenMenu={openFileMenu}
          />
        ))}
        {contents.length === 0 && (
          <EmptyState
            title="No files yet"
            message="Split the problem into parts and give each part a file. Their results gather here."
          />
        )}
      </ScrollBody>
      <ScreenFooter>
        <ButtonRow>
          {resultFileIds.length > 0 && (
            <Button
              label="Merge results"
              variant="secondary"
              fillsRow
              onPress={() =>
                navigation.navigate('Combine', {
                  fileIds: resultFileIds,
                  mode: 'merge',
                })
              }
            />
          )}
          <Button
            label="Add a file"
            icon={PlusIcon}
            fillsRow
            onPress={addFile}
          />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: 8 },
  header: { paddingHorizontal: 4 },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fields: { gap: 4, paddingTop: 4, paddingBottom: 8 },
});
