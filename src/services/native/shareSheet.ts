import Share, { type ShareOptions } from 'react-native-share';

import type { ShareOutcome, ShareSheet } from '../documents';

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'dismissed';
}

export const shareSheet: ShareSheet = {
  shareFile: file => openShareSheet({ url: file.url, type: file.mimeType }),
  shareText: (title, text) =>
    openShareSheet({ title, subject: title, message: text }),
};
