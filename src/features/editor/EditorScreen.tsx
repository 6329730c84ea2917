import {
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { Screen } from '../../components/ui';
import { canOpenFile } from '../../domain/access';
import type { TechniqueId } from '../../domain/types';
import { useCloseWhen } from '../../hooks/useCloseWhen';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useActions, useAppState } from '../../store/hooks';
import { selectCanEditEntries, selectFile } from '../../store/selectors';
import {
  createEditorViewStore,
  EditorContext,
  type Editor,
} from '../../techniques/common/editorContext';
import { getTechnique } from '../../techniques/registry';
import { EditorBody } from './EditorBody';
import { EditorHeader } from './EditorHeader';
import { EditorTopBar } from './EditorTopBar';

const HIGHLIGHT_DURATION_MS = 2_500;

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { fileId, entryId } = route.params;
  const techniqueId = useAppState(state => {
    const file = selectFile(state, fileId);
    return file && canOpenFile(file) ? file.technique : null;
  });
  useCloseWhen(techniqueId === null);
  return (
    <Screen background="editorBackground">
      {techniqueId && (
        <OpenEditor
          key={fileId}
          fileId={fileId}
          techniqueId={techniqueId}
          initialEntryId={entryId}
        />
      )}
    </Screen>
  );
}

interface OpenEditorProps {
  fileId: string;
  techniqueId: TechniqueId;
  initialEntryId?: string;
}

function OpenEditor({
  fileId,
  techniqueId,
  initialEntryId,
}: OpenEditorProps): ReactElement {
  const { softKeyboard } = useServices();
  const canEdit = useAppState(state => selectCanEditEntries(state, fileId));
  const [viewStore] = useState(() => createEditorViewStore(initialEntryId));
  const technique = getTechnique(techniqueId);

  useEffect(
    () =>
      softKeyboard.subscribe(isKeyboardVisible =>
        viewStore.setState({ isKeyboardVisible }),
      ),
    [softKeyboard, viewStore],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => viewStore.setState({ highlightedEntryId: null }),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [viewStore]);

  const editor = useMemo(
    (): Editor => ({
      fileId,
      technique,
      canEdit,
      viewStore,
      header: <EditorHeader />,
    }),
    [canEdit, fileId, technique, viewStore],
  );

  return (
    <EditorContext value={editor}>
      <EditorTopBar />
      <EditorBody />
      <FileWatcher fileId={fileId} />
    </EditorContext>
  );
}

/** A component of its own, so that its deferred render doesn't include the editor. */
function FileWatcher({ fileId }: { fileId: string }): null {
  const actions = useActions();
  // Opening a socket waits until the editor has been painted.
  const isPainted = useDeferredValue(true, false);
  useEffect(() => {
    if (!isPainted) {
      return undefined;
    }
    actions.setPreferences({ lastOpenedFileId: fileId });
    return actions.watchFile(fileId);
  }, [actions, fileId, isPainted]);

  return null;
}
