/** The database was written by a later version of the app, and is left untouched. */
export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(
      `Database user_version ${version} is newer than the supported ${supportedVersion}.`,
    );
    this.name = 'NewerDatabaseError';
  }
}
