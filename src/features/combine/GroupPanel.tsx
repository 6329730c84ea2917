import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatCount } from '../../components/formatting';
import { useOverlay } from '../../components/overlay';
import { Button, ScreenFooter, ScrollBody } from '../../components/ui';
import { isOwner } from '../../domain/access';
import type { Result } from '../../domain/result';
import type { IdeaFile, ProjectFields } from '../../domain/types';
import { useActions } from '../../store/hooks';
import type { AppState } from '../../store/state';
import { describeProjectCandidate } from '../projects/projectModel';
import { ProjectSheet } from '../projects/ProjectSheet';
import { FileCheckRow } from './FileCheckRow';
import { ModeCaption } from './ModeCaption';
import type { ToggleKeys } from './useSelection';

interface GroupPanelProps {
  state: AppState;
  files: readonly IdeaFile[];
  selectedIds: ReadonlySet<string>;
  toggleFiles: ToggleKeys;
}

export function GroupPanel({
  state,
  files,
  selectedIds,
  toggleFiles,
}: GroupPanelProps): ReactElement {
  const actions = useActions();
  const navigation = useNavigation();
  const { openSheet } = useOverlay();
  const ownFiles = files.filter(isOwner);
  const fileIds = ownFiles
    .map(({ id }) => id)
    .filter(id => selectedIds.has(id));

  function createProject(fields: ProjectFields): Result<string> {
    const result = actions.createProject({ ...fields, fileIds });
    if (result.ok) {
      navigation.dispatch(
        StackActions.replace('Project', { projectId: result.value }),
      );
    }
    return result;
  }

  function openProjectSheet(): void {
    openSheet({
      label: 'New project',
      content: (
        <ProjectSheet
          heading="New project"
          submitLabel="Create project"
          onSubmit={createProject}
        />
      ),
    });
  }

  return (
    <>
      <ScrollBody>
        <ModeCaption text="Choose the files that belong to one larger problem." />
        {ownFiles.map(file => (
          <FileCheckRow
            key={file.id}
            file={file}
            subtitle={describeProjectCandidate(state, file, null)}
            isChecked={selectedIds.has(file.id)}
            onToggle={() => toggleFiles([file.id])}
          />
        ))}
        {ownFiles.length < files.length && (
          <ModeCaption text="Files shared with you can’t go in a project, but you can merge their entries." />
        )}
      </ScrollBody>
      <ScreenFooter>
        <Button
          label={
            fileIds.length === 0
              ? 'Start an empty project'
              : `Group ${formatCount(fileIds.length, 'file')}`
          }
          variant={fileIds.length === 0 ? 'secondary' : 'primary'}
          onPress={openProjectSheet}
        />
      </ScreenFooter>
    </>
  );
}
