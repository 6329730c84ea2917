import type { Change, FieldValue, FieldValues } from '../storage/rows';

export interface ReconcileInput {
  remote: FieldValues;
  /** A change that the server may or may not have applied, and never will from now on. */
  sent: Change | null;
  queued: Change | null;
  /** Whether the pending value wins where both sides changed a field. */
  isPendingLater: boolean;
}

export interface Reconciliation {
  /** What is left to send, with `remote` as its base. */
  change: Change | null;
  /** The losing value of each field that both sides changed. */
  losingValues: FieldValues;
}

function isCreation(change: Change): boolean {
  return Object.keys(change.previous).length === 0;
}

/**
 * Reconciles a remote row with its pending changes, field by field. The phone's
 * row is then `remote` overlaid with `change.fields`.
 */
export function reconcile(input: ReconcileInput): Reconciliation {
  const { remote, queued, isPendingLater } = input;
  const creation = input.sent && isCreation(input.sent) ? input.sent : null;
  const sent = creation ? null : input.sent;
  const fields: Record<string, FieldValue> = {};
  const previous: Record<string, FieldValue> = {};
  const losingValues: Record<string, FieldValue> = {};

  // The row exists, so its creation has ended. A difference is a later edit, or
  // the creation of the same id by a phone that was restored from this one's backup.
  for (const [name, createdValue] of Object.entries(creation?.fields ?? {})) {
    if (remote[name] !== createdValue && queued?.fields[name] === undefined) {
      losingValues[name] = createdValue;
    }
  }

  const pendingFields = { ...sent?.fields, ...queued?.fields };
  for (const [name, pendingValue] of Object.entries(pendingFields)) {
    const remoteValue = remote[name] ?? null;
    if (remoteValue === pendingValue) {
      continue;
    }
    // A queued change's previous value is the sent value, if one was sent.
    const isConflict =
      remoteValue !== sent?.previous[name] &&
      remoteValue !== queued?.previous[name];
    if (isConflict) {
      losingValues[name] = isPendingLater ? remoteValue : pendingValue;
    }
    if (!isConflict || isPendingLater) {
      fields[name] = pendingValue;
      previous[name] = remoteValue;
    }
  }

  const latest = queued ?? sent;
  const change =
    latest && Object.keys(fields).length > 0
      ? { fields, previous, editedAt: latest.editedAt }
      : null;
  return { change, losingValues };
}

/** The server time of an edit, kept above the `updatedAt` that it was made on. */
export function computeUpdatedAt(
  editedAt: number,
  clockOffsetMs: number,
  serverUpdatedAt: number | null,
): number {
  return Math.max(editedAt + clockOffsetMs, (serverUpdatedAt ?? 0) + 1);
}
