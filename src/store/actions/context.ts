import type { LocalContext } from '../../sync/context';
import type { RuntimeStore } from '../../sync/runtimeState';
import type { SyncEngine } from '../../sync/syncEngine';
import type { UndoWindow } from '../undoWindow';

export interface ActionContext extends LocalContext {
  undoWindow: UndoWindow;
  engine: SyncEngine;
  runtime: RuntimeStore;
}
