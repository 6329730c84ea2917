import type { Member } from '../domain/types';
import { statusAccents, type Accent } from '../theme';

const MEMBER_ACCENTS: readonly Accent[] = [
  { light: '#5B3FD1', dark: '#B0A2FF' },
  { light: '#0D6B64', dark: '#4FD8C4' },
  { light: '#B8175A', dark: '#F98DBB' },
  { light: '#1D4ED8', dark: '#7FB0FF' },
];

export interface MemberIdentity {
  id: string;
  name: string;
  accent: Accent;
}

/** The name and colour of a user in one file. No two current members share a colour. */
export function getMemberIdentity(
  members: readonly Pick<Member, 'userId' | 'displayName' | 'email'>[],
  userId: string,
): MemberIdentity {
  const index = members.findIndex(member => member.userId === userId);
  const member = members[index];
  return {
    id: userId,
    name: member
      ? member.displayName || member.email || 'Guest'
      : 'Former guest',
    accent: MEMBER_ACCENTS[index] ?? statusAccents.neutral,
  };
}
