import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../components/overlay';
import {
  FileTextIcon,
  MinusCircleIcon,
  PencilSimpleIcon,
  PlusIcon,
  StackIcon,
  TrashIcon,
} from '../../components/ui/icons';
import type { IdeaFile, Project } from '../../domain/types';
import { useFileSlotCheck } from '../../hooks/useFileSlotCheck';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useAppStore } from '../../store/hooks';
import { selectOwnFiles } from '../../store/selectors';
import { ProjectFilesSheet } from './ProjectFilesSheet';
import { ProjectSheet } from './ProjectSheet';

interface ProjectActions {
  openEditSheet(): void;
  openProjectMenu(): void;
  openFileMenu(file: IdeaFile): void;
  addFile(): void;
}

export function useProjectActions(project: Project): ProjectActions {
  const { store, actions } = useAppStore();
  const navigation = useNavigation();
  const { openDialog, openMenu, openSheet, showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const checkFileSlot = useFileSlotCheck();
  const { id: projectId, title, problem } = project;

  function openEditSheet(): void {
    const initialFields = { title, problem };
    openSheet({
      label: 'Edit project',
      content: (
        <ProjectSheet
          heading="Edit project"
          submitLabel="Save"
          initialFields={initialFields}
          onSubmit={fields =>
            actions.updateProject(projectId, fields, initialFields)
          }
        />
      ),
    });
  }

  function openFilesSheet(): void {
    openSheet({
      label: 'Files in this project',
      content: <ProjectFilesSheet projectId={projectId} />,
    });
  }

  function deleteProject(): void {
    if (reportRefusal(actions.deleteProject(projectId))) {
      showToast({ message: `Project “${title}” deleted` });
    }
  }

  function confirmDeletion(): void {
    openDialog({
      title: 'Delete this project?',
      message: 'Its files stay on Home, with everything in them.',
      actions: [{ label: 'Delete', variant: 'danger', onPress: deleteProject }],
    });
  }

  function openProjectMenu(): void {
    const hasFiles = selectOwnFiles(store.getState()).length > 0;
    openMenu({
      label: 'Project menu',
      groups: [
        [
          {
            label: 'Edit title and problem',
            icon: PencilSimpleIcon,
            onPress: openEditSheet,
          },
          hasFiles && {
            label: 'Add or remove files',
            icon: StackIcon,
            onPress: openFilesSheet,
          },
        ],
        [
          {
            label: 'Delete project',
            icon: TrashIcon,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ],
      ],
    });
  }

  function startNewFile(): void {
    if (checkFileSlot()) {
      navigation.navigate('TechniquePicker', { projectId });
    }
  }

  function addFile(): void {
    if (
      selectOwnFiles(store.getState()).every(
        file => file.projectId === projectId,
      )
    ) {
      startNewFile();
      return;
    }
    openMenu({
      label: 'Add a file',
      groups: [
        [
          {
            label: 'New file',
            detail: 'Choose a technique for the next part',
            icon: PlusIcon,
            onPress: startNewFile,
          },
          {
            label: 'Existing file',
            detail: 'Choose from your files',
            icon: FileTextIcon,
            onPress: openFilesSheet,
          },
        ],
      ],
    });
  }

  function removeFile(file: IdeaFile): void {
    if (reportRefusal(actions.setFileProject(file.id, null))) {
      showToast({
        message: `“${file.title}” left the project. It’s still on Home.`,
        action: {
          label: 'Undo',
          onPress: () =>
            reportRefusal(actions.setFileProject(file.id, projectId)),
        },
      });
    }
  }

  const openFileMenu = useLatestCallback((file: IdeaFile) =>
    openMenu({
      label: 'File options',
      title: file.title,
      groups: [
        [
          {
            label: 'Remove from project',
            icon: MinusCircleIcon,
            onPress: () => removeFile(file),
          },
        ],
      ],
    }),
  );

  return { openEditSheet, openProjectMenu, openFileMenu, addFile };
}
