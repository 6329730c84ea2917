import type { Notice } from '../../domain/notices';
import type { RecoveryCause } from '../../domain/types';

export const RECOVERY_EXPLANATIONS: Record<RecoveryCause, string> = {
  conflict: 'It was also changed on another phone.',
  entryDeleted: 'The entry was deleted on another phone.',
  readOnly: 'You can no longer edit the file.',
  consecutiveSegment: 'It was another writer’s turn.',
  refused: 'The server didn’t accept it.',
  collaborationOff: 'The owner switched collaboration off.',
  fileGone: 'The file is no longer available.',
  serverRestored: 'The server went back to a backup, and has different text.',
  signedOut: 'You signed out before it was saved.',
};

export type NoticeAction =
  | { type: 'retry' | 'viewRecoveredText' }
  | { type: 'openFile'; fileId: string };

export interface NoticeMessage {
  message: string;
  action?: NoticeAction;
}

function describeAccessLoss(
  message: string,
  hasRecoveredText: boolean,
): NoticeMessage {
  return hasRecoveredText
    ? {
        message: `${message} What you wrote is in Recovered text.`,
        action: { type: 'viewRecoveredText' },
      }
    : { message };
}

/** Returns null for a notice that needs no toast. */
export function describeNotice(notice: Notice): NoticeMessage | null {
  switch (notice.type) {
    case 'storageFailed':
      return {
        message:
          'This phone couldn’t save your last change. It is still on screen.',
        action: { type: 'retry' },
      };
    case 'textRecovered': {
      const subject = notice.fileTitle
        ? `Some text from “${notice.fileTitle}”`
        : 'What you were typing';
      return {
        message: `${subject} is in Recovered text. ${RECOVERY_EXPLANATIONS[notice.cause]}`,
        action: { type: 'viewRecoveredText' },
      };
    }
    case 'changeUndone':
      return {
        message: `A change to “${notice.fileTitle}” was undone. ${RECOVERY_EXPLANATIONS[notice.cause]}`,
      };
    case 'accessEnded':
      return describeAccessLoss(
        notice.cause === 'readOnly'
          ? `You can now read “${notice.fileTitle}”, but not change it.`
          : `The owner switched collaboration off in “${notice.fileTitle}”.`,
        notice.hasRecoveredText,
      );
    case 'fileGone':
      return describeAccessLoss(
        notice.cause === 'deleted'
          ? `“${notice.fileTitle}” was deleted.`
          : `“${notice.fileTitle}” is no longer shared with you.`,
        notice.hasRecoveredText,
      );
    case 'fileShared':
      return {
        message: `${notice.ownerName} shared “${notice.fileTitle}” with you.`,
        action: { type: 'openFile', fileId: notice.fileId },
      };
    case 'keptAsLocalCopy':
      return {
        message: `The server didn’t have your latest “${notice.fileTitle}”, so we kept a copy on this phone.`,
      };
    case 'accountDeleted':
      return { message: 'Your account was deleted, so you’re signed out.' };
    case 'roundEnded':
      return null;
  }
}
