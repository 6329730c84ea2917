import { isOwner } from '../../domain/access';
import { LIMITS } from '../../domain/limits';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import type { Member } from '../../domain/types';
import { useAppState } from '../../store/hooks';
import { selectFile } from '../../store/selectors';
import { listGuests } from './guests';

/** What the sharing screen shows of a file. Edits to its entries leave this unchanged. */
export interface SharedFile {
  id: string;
  title: string;
  isLocal: boolean;
  isOwn: boolean;
  canCollaborate: boolean;
  collaborative: boolean;
  joinCode: string | null;
  members: readonly Member[];
  isFull: boolean;
}

export function useSharedFile(fileId: string): SharedFile | undefined {
  return useAppState(state => {
    const file = selectFile(state, fileId);
    return (
      file && {
        id: file.id,
        title: file.title,
        isLocal: file.ownerId === null,
        isOwn: isOwner(file),
        canCollaborate: TECHNIQUE_RULES[file.technique].canCollaborate,
        collaborative: file.collaborative,
        joinCode: file.joinCode,
        members: file.members,
        isFull: listGuests(file.members).length >= LIMITS.guestCount,
      }
    );
  });
}
