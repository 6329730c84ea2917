import { formatConjunction } from '../../components/formatting';
import { getMemberIdentity } from '../../components/members';
import type { Member } from '../../domain/types';

export function listGuests(members: readonly Member[]): Member[] {
  return members.filter(member => member.role !== 'owner');
}

/** "Jo and Sam". */
export function formatGuestNames(guests: readonly Member[]): string {
  return formatConjunction(
    guests.map(({ userId }) => getMemberIdentity(guests, userId).name),
  );
}
