import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';

import type { CachedFile, FileCache } from '../documents';

const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;

/** Moves the file at `sourcePath` into the cache, replacing any earlier `fileName`. */
export async function moveToCache(
  sourcePath: string,
  fileName: string,
  mimeType: string,
): Promise<CachedFile> {
  const destinationPath = `${EXPORT_DIRECTORY}/${fileName}`;
  await RNFS.mkdir(EXPORT_DIRECTORY);
  // On iOS, moveFile() rejects when the destination exists.
  if (await RNFS.exists(destinationPath)) {
    await RNFS.unlink(destinationPath);
  }
  await RNFS.moveFile(sourcePath, destinationPath);
  return {
    url: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`,
    mimeType,
  };
}

export const fileCache: FileCache = {
  async writeTextFile(fileName, text, mimeType) {
    // On Android, writeFile() parses its path as a URI, which corrupts a name
    // that contains "#" or "%". moveFile() does not.
    const temporaryPath = `${RNFS.CachesDirectoryPath}/${uuid.v4()}`;
    await RNFS.writeFile(temporaryPath, text, 'utf8');
    return moveToCache(temporaryPath, fileName, mimeType);
  },
};
