import * as account from './account';
import type { ActionContext } from './context';
import * as drafts from './drafts';
import * as entries from './entries';
import {
  createFile,
  deleteFile,
  duplicateFile,
  undoDeleteFile,
  updateFile,
} from './files';
import * as imports from './imports';
import * as preferences from './preferences';
import * as projects from './projects';
import * as recoveredText from './recoveredText';
import * as rounds from './rounds';
import * as sharing from './sharing';
import * as sync from './sync';

const ACTION_FUNCTIONS = {
  createFile,
  deleteFile,
  duplicateFile,
  undoDeleteFile,
  updateFile,
  ...entries,
  ...projects,
  ...imports,
  ...drafts,
  ...preferences,
  ...account,
  ...sync,
  ...recoveredText,
  ...sharing,
  ...rounds,
};

type WithoutContext<Action> = Action extends (
  context: ActionContext,
  ...parameters: infer Parameters
) => infer Value
  ? (...parameters: Parameters) => Value
  : never;

export type Actions = {
  readonly [Name in keyof typeof ACTION_FUNCTIONS]: WithoutContext<
    (typeof ACTION_FUNCTIONS)[Name]
  >;
};

type ActionFunction = (
  context: ActionContext,
  ...parameters: never[]
) => unknown;

/** Binds each action to `context`, and runs its synchronous part as one transaction. */
export function bindActions(context: ActionContext): Actions {
  const pairs = Object.entries<ActionFunction>(ACTION_FUNCTIONS).map(
    ([name, action]) => [
      name,
      (...parameters: never[]) =>
        context.repository.transact(() => action(context, ...parameters)),
    ],
  );
  return Object.fromEntries(pairs) as Actions;
}
