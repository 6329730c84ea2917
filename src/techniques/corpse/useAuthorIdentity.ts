import {
  getMemberIdentity,
  type MemberIdentity,
} from '../../components/members';
import { useAppState } from '../../store/hooks';
import { selectMembers, selectUserId } from '../../store/selectors';
import { useEditor } from '../common/editorContext';

export interface AuthorIdentity extends MemberIdentity {
  /** "You" for the current user, otherwise `name`. */
  label: string;
}

/** The returned function gives null in a file that nobody else has written in or joined. */
export function useAuthorIdentity(): (
  authorId: string | null,
) => AuthorIdentity | null {
  const { fileId } = useEditor();
  const members = useAppState(state => selectMembers(state, fileId));
  const userId = useAppState(selectUserId);
  return authorId => {
    const isCurrentUser = authorId === userId;
    if (authorId === null || (isCurrentUser && members.length < 2)) {
      return null;
    }
    const identity = getMemberIdentity(members, authorId);
    return { ...identity, label: isCurrentUser ? 'You' : identity.name };
  };
}
