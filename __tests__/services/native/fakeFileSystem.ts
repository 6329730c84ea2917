import { createEventEmitterMethods } from './loadAdapter';

/** A fake RNFSManager with the stricter behaviour of either platform. */
export function createFakeFileSystem() {
  const files = new Map<string, Buffer>();

  function readBytes(path: string) {
    const bytes = files.get(path);
    if (bytes === undefined) {
      throw new Error(`ENOENT: ${path}`);
    }
    return bytes;
  }

  const RNFSManager = {
    ...createEventEmitterMethods(),
    RNFSCachesDirectoryPath: '/cache',
    mkdir: async () => {},
    exists: async (path: string) => files.has(path),
    readFile: async (path: string) => readBytes(path).toString('base64'),
    async writeFile(path: string, base64: string) {
      // Android parses the path as a URI.
      const { pathname } = new URL(`file://${path}`);
      files.set(decodeURIComponent(pathname), Buffer.from(base64, 'base64'));
    },
    async unlink(path: string) {
      readBytes(path);
      files.delete(path);
    },
    async moveFile(sourcePath: string, destinationPath: string) {
      // iOS does not overwrite.
      if (files.has(destinationPath)) {
        throw new Error(`EEXIST: ${destinationPath}`);
      }
      files.set(destinationPath, readBytes(sourcePath));
      files.delete(sourcePath);
    },
  };

  const readUrl = (url: string) =>
    readBytes(decodeURIComponent(new URL(url).pathname)).toString();

  return { RNFSManager, files, readUrl };
}
