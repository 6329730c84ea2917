import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { joinDetails } from '../../components/formatting';
import { getMemberIdentity } from '../../components/members';
import { AppText } from '../../components/ui';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import type { Entry } from '../../domain/types';
import { useAppState } from '../../store/hooks';
import { selectMembers, selectUserId } from '../../store/selectors';
import { useEditor } from './editorContext';
import { selectIsPrivateEntry } from './silentRound';

interface EntryCaptionProps {
  entry: Entry;
  style?: StyleProp<TextStyle>;
}

/** Who else wrote the entry, where it was merged from, and whether it is held back. Often nothing. */
export function EntryCaption({
  entry,
  style,
}: EntryCaptionProps): ReactElement | null {
  const { canCollaborate } = TECHNIQUE_RULES[useEditor().technique.id];
  const { authorName, isParked, isPrivate } = useAppState(state => {
    const members = selectMembers(state, entry.fileId);
    const { authorId } = entry;
    return {
      authorName:
        canCollaborate && authorId !== null && authorId !== selectUserId(state)
          ? getMemberIdentity(members, authorId).name
          : null,
      isPrivate: selectIsPrivateEntry(state, entry),
      isParked: entry.id in state.parkedCauses,
    };
  });
  const caption = joinDetails([
    isParked && 'Not synced',
    isPrivate && 'Only you, for now',
    entry.sourceFileTitle && `From ${entry.sourceFileTitle}`,
    authorName,
  ]);
  if (caption === '') {
    return null;
  }
  return (
    <AppText
      variant="caption"
      tone={isParked ? 'warning' : 'textTertiary'}
      numberOfLines={1}
      style={style}
    >
      {caption}
    </AppText>
  );
}
