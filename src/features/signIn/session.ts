import type { User } from '../../domain/types';
import type { AppState } from '../../store/state';

/** The signed-in user, or null if there is no session or it has expired. */
export function selectActiveUser({ session }: AppState): User | null {
  return session && !session.isExpired ? session.user : null;
}
