import type { Notice } from '../domain/notices';
import type { Clock } from '../services/device';
import type { Repository } from '../storage/repository';

/** What every change to the phone's data needs, whether the user or the server made it. */
export interface LocalContext {
  repository: Repository;
  clock: Clock;
  emitNotice(notice: Notice): void;
}
