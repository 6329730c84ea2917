import { startBackend } from '../../scripts/support/backend';
import { findFreePort, readPort } from '../../scripts/support/ports';
import { startBuiltPreview } from '../../scripts/support/previewServer';

/** Starts the backend and the preview, unless PREVIEW_URL names a running one. */
export default async function startServers(): Promise<
  (() => Promise<void>) | undefined
> {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const backend = await startBackend({
    databaseName: process.env.TEST_DATABASE_NAME ?? 'sparkfold_e2e',
    port: readPort('API_PORT', 0),
  });
  try {
    const preview = await startBuiltPreview({
      port: await findFreePort(readPort('PREVIEW_PORT', 0)),
      apiUrl: backend.url,
      mailMessages: backend.mailbox.messages,
    });
    process.env.PREVIEW_URL = preview.url;
    return async () => {
      await preview.stop();
      await backend.stop();
    };
  } catch (error) {
    await backend.stop();
    throw error;
  }
}
