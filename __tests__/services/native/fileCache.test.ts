import type { FileCache } from '../../../src/services/documents';
import { createFakeFileSystem } from './fakeFileSystem';
import { loadAdapter } from './loadAdapter';

function loadFileCacheAdapter() {
  const { RNFSManager, files, readUrl } = createFakeFileSystem();
  const { fileCache } = loadAdapter<{ fileCache: FileCache }>('fileCache', {
    RNFSManager,
  });
  return { fileCache, files, readUrl };
}

describe('writeTextFile', () => {
  test('writes UTF-8 text', async () => {
    const { fileCache, readUrl } = loadFileCacheAdapter();

    const file = await fileCache.writeTextFile(
      'a.txt',
      'Café ☕️ 💡',
      'text/plain',
    );

    expect(readUrl(file.url)).toBe('Café ☕️ 💡');
  });

  test('keeps a name that contains URL syntax', async () => {
    const { fileCache, files, readUrl } = loadFileCacheAdapter();

    const file = await fileCache.writeTextFile('#1 50%.txt', 'a', 'text/plain');

    expect([...files.keys()]).toEqual(['/cache/exports/#1 50%.txt']);
    expect(readUrl(file.url)).toBe('a');
  });

  test('replaces an earlier file of the same name', async () => {
    const { fileCache, readUrl } = loadFileCacheAdapter();
    await fileCache.writeTextFile('a.txt', 'old', 'text/plain');

    const file = await fileCache.writeTextFile('a.txt', 'new', 'text/plain');

    expect(readUrl(file.url)).toBe('new');
  });
});
