import type { LocalContext } from './context';

export function getServerTime({ repository, clock }: LocalContext): number {
  return clock.getTime() + repository.getSetting('clockOffsetMs');
}

/** A file's `updatedAt` is in phone time, because it is shown relative to the phone's clock. */
export function toPhoneTime(
  { repository }: LocalContext,
  serverTime: string,
): number {
  return Date.parse(serverTime) - repository.getSetting('clockOffsetMs');
}
