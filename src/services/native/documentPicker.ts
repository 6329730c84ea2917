import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

import type { DocumentPicker } from '../documents';

async function readDocumentText(uri: string): Promise<string> {
  // Android returns a content:// URI, whose data may first need a download.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri);
  try {
    return await RNFS.readFile(copyPath, 'utf8');
  } finally {
    await RNFS.unlink(copyPath);
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers report the same file under different MIME types.
      const [document] = await pick();
      return {
        name: document.name ?? '',
        byteCount: document.size ?? 0,
        readText: () => readDocumentText(document.uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
