import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { Composer, ScreenFooter } from '../../components/ui';
import { splitPastedList } from '../../domain/text';
import type { NewEntry } from '../../domain/types';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useServices } from '../../hooks/useServices';
import { useActions } from '../../store/hooks';
import { useComposerFocusProps, useEditor } from './editorContext';
import { KeptDraft } from './KeptDraft';
import { useDraft } from './useDraft';

export interface EntryComposerProps {
  ref?: Ref<TextInput>;
  /** The placeholder and accessible name: "Add an idea". */
  label: string;
  draftKey: string;
  /** Where new entries go. */
  target?: Pick<NewEntry, 'section' | 'parentId'>;
  /** Inside the frame, above the input. */
  header?: ReactNode;
  /** Above the frame. */
  accessory?: ReactNode;
  /** Beside the send button, while the input is empty. */
  inputAction?: ReactNode;
  autoFocus?: boolean;
}

/** The editor's footer. Each line of its text becomes an entry; refused lines stay. */
export function EntryComposer({
  draftKey,
  target,
  accessory,
  ...composerProps
}: EntryComposerProps): ReactElement {
  const { fileId, canEdit, viewStore } = useEditor();
  const actions = useActions();
  const { haptics } = useServices();
  const checkResult = useRefusalToast();
  const focusProps = useComposerFocusProps();
  const draft = useDraft(draftKey);
  const [tooLong, setTooLong] = useState<{ text: string; message: string }>();

  function submitDraft(): void {
    const lines = splitPastedList(draft.readLatestText());
    const { entryIds, refusal } = actions.addEntries(
      fileId,
      lines.map(text => ({ ...target, text })),
    );
    const lastEntryId = entryIds[entryIds.length - 1];
    if (lastEntryId) {
      draft.setText(lines.slice(entryIds.length).join('\n'));
      haptics.playImpact();
      viewStore.setState({ scrollTarget: { entryId: lastEntryId } });
    }
    if (refusal?.reason === 'textTooLong') {
      setTooLong({ text: draft.readLatestText(), message: refusal.message });
    } else if (refusal) {
      checkResult(refusal);
    }
  }

  if (!canEdit) {
    return <KeptDraft text={draft.text} />;
  }
  return (
    <ScreenFooter>
      {accessory}
      <Composer
        {...composerProps}
        {...focusProps}
        value={draft.text}
        error={tooLong?.text === draft.text ? tooLong.message : null}
        onChangeText={draft.setText}
        onSubmit={submitDraft}
      />
    </ScreenFooter>
  );
}
