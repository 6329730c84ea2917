import { createEmitter, type Emitter } from '../domain/emitter';
import type { Notice } from '../domain/notices';

/**
 * Delivers each notice on a microtask, so that a listener sees the state after
 * the transaction. Notices from the start-up sync wait for the first listener.
 */
export function createNoticeQueue(): Emitter<Notice> {
  const emitter = createEmitter<Notice>();
  let markSubscribed: () => void;
  const firstSubscription = new Promise<void>(resolve => {
    markSubscribed = resolve;
  });
  return {
    emit(notice) {
      firstSubscription.then(() => emitter.emit(notice));
    },
    subscribe(listener) {
      markSubscribed();
      return emitter.subscribe(listener);
    },
  };
}
