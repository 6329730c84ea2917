import { pollUntil } from '../../../scripts/support/pollUntil';
import { getSnapshot, setUpSharedFile } from '../../contract/support/fixtures';
import type { TestServer } from '../../contract/support/servers';
import { launchWriter, type Writer } from './writer';

const WRITES_PER_STAGE = 3;

/** The owner on two phones and an editor, all writing to one file without pause. */
export async function startWritingGroup(server: TestServer) {
  const { owner, editor, fileId } = await setUpSharedFile(server);
  const initialRevision = (await getSnapshot(owner, fileId)).file.revision;
  const writers = [
    await launchWriter(server, 'Owner phone', owner.email, fileId),
    await launchWriter(server, 'Owner tablet', owner.email, fileId),
    await launchWriter(server, 'Editor', editor.email, fileId),
  ];
  const stopCallbacks = writers.map(writer => writer.startWriting());

  function waitForEachWriter(
    description: string,
    isDone: (writer: Writer, index: number) => boolean,
  ) {
    return pollUntil(`each writer to ${description}`, () =>
      writers.every(isDone),
    );
  }

  function waitForSavedWrites() {
    const targetCounts = writers.map(
      writer => writer.getSavedCount() + WRITES_PER_STAGE,
    );
    return waitForEachWriter(
      'save more writes',
      (writer, index) => writer.getSavedCount() >= targetCounts[index]!,
    );
  }

  await waitForSavedWrites();
  return {
    waitForSavedWrites,
    waitForWriteInFlight: () =>
      Promise.race(writers.map(writer => writer.waitForWriteRequest())),
    waitForFailedRequests: () =>
      waitForEachWriter('see a failed request', ({ statuses }) =>
        statuses.some(status => status === 0 || status >= 500),
      ),
    listStatuses: () =>
      [...new Set(writers.flatMap(({ statuses }) => statuses))].sort(),

    /** Stops writing, waits for the phones to catch up unaided, and checks every write. */
    async expectConvergence() {
      await Promise.all(stopCallbacks.map(stop => stop()));
      const { file, entries } = await getSnapshot(owner, fileId);
      await waitForEachWriter(
        `reach revision ${file.revision}`,
        writer => writer.getState().files[fileId]?.revision === file.revision,
      );

      const writtenTexts = Object.fromEntries(
        writers.flatMap(writer => [...writer.textByEntryId]),
      );
      const writeCount = writers.reduce(
        (sum, writer) => sum + writer.getSavedCount(),
        0,
      );
      expect(
        Object.fromEntries(entries.map(({ id, text }) => [id, text])),
      ).toEqual(writtenTexts);
      // Each write is one revision, so this also catches one that a later edit would hide.
      expect(file.revision - initialRevision).toBe(writeCount);
      for (const writer of writers) {
        expect(writer.getEntries()).toMatchObject(
          entries.map(({ id, text }) => ({ id, text })),
        );
        expect(writer.getState().recoveredTexts).toEqual([]);
        expect(writer.notices).toEqual([]);
      }
    },
  };
}
