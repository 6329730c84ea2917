import {
  createTemporaryDatabaseUrl,
  migrateDatabase,
} from '../../scripts/support/database';
import { PrerequisiteError } from '../../scripts/support/environment';

test('a failed migration is reported by its cause, without a traceback', async () => {
  const migration = migrateDatabase(
    createTemporaryDatabaseUrl('sparkfold_missing'),
  );

  await expect(migration).rejects.toThrow(PrerequisiteError);
  await expect(migration).rejects.toThrow(
    /^Migrating the database failed: django\.db\.utils\.OperationalError: .+\n.+DATABASE_URL.+$/,
  );
});
