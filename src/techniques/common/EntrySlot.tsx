import { Fragment, type ReactElement } from 'react';
import {
  View,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { AppText, Input, type TextAppearance } from '../../components/ui';
import { getLinkedIds } from '../../domain/entries';
import { isBlank } from '../../domain/text';
import type { Entry } from '../../domain/types';
import { useFlushOnExit } from '../../hooks/useFlushOnExit';
import { useAppStore } from '../../store/hooks';
import { selectEntry } from '../../store/selectors';
import { useEditor, useEntries } from './editorContext';
import { EntryCaption } from './EntryCaption';
import { EntryText } from './EntryText';
import { useDraft } from './useDraft';
import { useEntryActions } from './useEntryActions';

export interface SlotAddress {
  section: string;
  parentId?: string;
  relatedId?: string;
}

interface EntrySlotProps {
  address: SlotAddress;
  label: string;
  placeholder: string;
  /** What a viewer sees while the slot is empty. */
  emptyText: string;
  appearance?: TextAppearance;
  /** For each text. Its padding is part of the touch area. */
  style?: StyleProp<ViewStyle>;
  captionStyle?: StyleProp<TextStyle>;
}

/** A link's two ids may be stored in either order. */
function isInSlot(entry: Entry, address: SlotAddress): boolean {
  const linkedIds: unknown[] = [entry.parentId, entry.relatedId];
  return (
    entry.section === address.section &&
    [address.parentId, address.relatedId].every(
      id => !id || linkedIds.includes(id),
    )
  );
}

/** A field meant for one entry. If two phones each filled it, both entries show. */
export function EntrySlot(props: EntrySlotProps): ReactElement {
  const { address, label, appearance, style } = props;
  const { canEdit } = useEditor();
  const entries = useEntries(all =>
    all.filter(entry => isInSlot(entry, address)),
  );
  return (
    <View>
      {entries.map(entry => (
        <Fragment key={entry.id}>
          <EntryText
            entry={entry}
            label={label}
            appearance={appearance}
            style={style}
          />
          <EntryCaption entry={entry} style={props.captionStyle} />
        </Fragment>
      ))}
      {canEdit && (
        <NewEntryField {...props} isSlotEmpty={entries.length === 0} />
      )}
      {!canEdit && entries.length === 0 && (
        <View style={style}>
          <AppText tone="textTertiary">{props.emptyText}</AppText>
        </View>
      )}
    </View>
  );
}

/** Keeps typing as a draft, and adds the entry when the user leaves the field. */
function NewEntryField({
  address,
  label,
  placeholder,
  appearance,
  style,
  isSlotEmpty,
}: EntrySlotProps & { isSlotEmpty: boolean }): ReactElement | null {
  const { fileId } = useEditor();
  const { store } = useAppStore();
  const { addEntry } = useEntryActions();
  const draft = useDraft(Object.values(address).join(':'));

  function commitDraft(): void {
    const text = draft.readLatestText();
    // A deleted parent unmounts this field. The draft waits for its Undo.
    const hasParents = getLinkedIds(address).every(entryId =>
      selectEntry(store.getState(), fileId, entryId),
    );
    if (text === '' || !hasParents) {
      return;
    }
    if (isBlank(text) || addEntry({ ...address, text })) {
      draft.setText('');
    }
  }
  useFlushOnExit(commitDraft);

  if (!isSlotEmpty && draft.text === '') {
    return null;
  }
  return (
    <Input
      {...appearance}
      label={label}
      placeholder={placeholder}
      value={draft.text}
      onChangeText={draft.setText}
      onBlur={commitDraft}
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      style={style}
    />
  );
}
