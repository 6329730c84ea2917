import type { CachedFile, ShareOutcome } from '../../src/services/documents';
import type { Services } from '../../src/services/services';
import {
  throwIfFailing,
  type DeviceStore,
  type SharedItem,
} from './deviceState';

type DocumentServices = Pick<
  Services,
  'pdfRenderer' | 'fileCache' | 'shareSheet' | 'documentPicker'
>;

export function createDocumentStandIns(store: DeviceStore): DocumentServices {
  const cachedItemsByUrl = new Map<string, SharedItem>();

  function cacheFile(
    name: string,
    content: string,
    mimeType: string,
  ): CachedFile {
    if (/[/\\]|^\.*$/.test(name)) {
      throw new Error(`fileName is not a safe file name: ${name}`);
    }
    const url = `file:///cache/${encodeURIComponent(name)}`;
    cachedItemsByUrl.set(url, { name, content, mimeType });
    return { url, mimeType };
  }

  function shareItem(item: SharedItem): ShareOutcome {
    throwIfFailing(store, 'shareSheet');
    const { shareOutcome, sharedItems } = store.getState();
    if (shareOutcome === 'shared') {
      store.setState({ sharedItems: [...sharedItems, item] });
    }
    return shareOutcome;
  }

  return {
    pdfRenderer: {
      async renderPdf(html, fileName) {
        throwIfFailing(store, 'pdfRenderer');
        return cacheFile(fileName, html, 'application/pdf');
      },
    },
    fileCache: {
      async writeTextFile(fileName, text, mimeType) {
        throwIfFailing(store, 'fileCache');
        return cacheFile(fileName, text, mimeType);
      },
    },
    shareSheet: {
      async shareFile({ url }) {
        const item = cachedItemsByUrl.get(url);
        if (!item) {
          throw new Error(`url is not a file in the cache directory: ${url}`);
        }
        return shareItem(item);
      },
      shareText: async (title, text) =>
        shareItem({ name: title, content: text, mimeType: null }),
    },
    documentPicker: {
      async pickDocument() {
        throwIfFailing(store, 'documentPicker');
        const { pickedDocument } = store.getState();
        return (
          pickedDocument && {
            name: pickedDocument.name,
            byteCount: new TextEncoder().encode(pickedDocument.text).length,
            readText: async () => pickedDocument.text,
          }
        );
      },
    },
  };
}
