import { createDatabaseIfMissing } from './support/database';
import {
  DATABASE_URL,
  assertNodeVersion,
  getChromiumPath,
  runScript,
} from './support/environment';

runScript(async () => {
  assertNodeVersion();
  getChromiumPath();
  await createDatabaseIfMissing(DATABASE_URL);
});
