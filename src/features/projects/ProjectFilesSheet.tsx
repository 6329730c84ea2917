import { useState, type ReactElement } from 'react';
import { SheetTitle, useOverlay } from '../../components/overlay';
import { Button, ScreenFooter, ScrollBody } from '../../components/ui';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useSingleSuccess } from '../../hooks/useSingleSuccess';
import { useActions, useAppState } from '../../store/hooks';
import { selectOwnFiles } from '../../store/selectors';
import { FileCheckRow } from '../combine/FileCheckRow';
import { useSelection } from '../combine/useSelection';
import { describeProjectCandidate } from './projectModel';

export function ProjectFilesSheet({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const actions = useActions();
  const { closeSheet } = useOverlay();
  const reportRefusal = useRefusalToast();
  const state = useAppState(current => current);
  const [changedIds, toggleFiles] = useSelection();
  // Saving changes `updatedAt`, which would reorder the rows while the sheet closes.
  const files = selectOwnFiles(state).sort(
    (first, second) => second.createdAt - first.createdAt,
  );
  const [initialIds] = useState(
    () =>
      new Set(
        files.filter(file => file.projectId === projectId).map(({ id }) => id),
      ),
  );

  const saveChanges = useSingleSuccess(() => {
    const isSaved = files
      .filter(({ id }) => changedIds.has(id))
      .every(({ id }) =>
        reportRefusal(
          actions.setFileProject(id, initialIds.has(id) ? null : projectId),
        ),
      );
    if (isSaved) {
      closeSheet();
    }
    return isSaved;
  });

  return (
    <>
      <SheetTitle
        title="Files in this project"
        message="Taking a file out doesn’t delete it."
      />
      <ScrollBody>
        {files.map(file => (
          <FileCheckRow
            key={file.id}
            file={file}
            subtitle={describeProjectCandidate(state, file, projectId)}
            isChecked={initialIds.has(file.id) !== changedIds.has(file.id)}
            onToggle={() => toggleFiles([file.id])}
          />
        ))}
      </ScrollBody>
      <ScreenFooter>
        <Button label="Save" onPress={saveChanges} />
      </ScreenFooter>
    </>
  );
}
