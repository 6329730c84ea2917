import { matchFieldError, unwrapResult } from '../../api/results';
import {
  addEntries,
  addSeconds,
  createEntryWrite,
  getTexts,
  PAST_TIME,
  setUpOwnFile,
} from '../support/fixtures';
import type { TestServer } from '../support/servers';

function createWrites(writeCount: number) {
  return Array.from({ length: writeCount }, (_, index) =>
    createEntryWrite({ text: `Idea ${index}` }),
  );
}

export function defineBatchTests(server: TestServer) {
  test('100 entries are stored in order, as one revision', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const writes = createWrites(100);

    const result = await unwrapResult(owner.api.putEntryBatch(fileId, writes));

    expect(result).toMatchObject({
      revision: 2,
      results: writes.map(({ id, text }) => ({
        id,
        applied: true,
        entry: { id, text },
      })),
    });
    expect(await getTexts(owner, fileId)).toEqual(
      writes.map(({ text }) => text),
    );
  });

  test('101 entries fail the whole request', async () => {
    const { owner, fileId } = await setUpOwnFile(server);

    const result = await owner.api.putEntryBatch(fileId, createWrites(101));

    expect(result).toEqual(matchFieldError('entries'));
    expect(await getTexts(owner, fileId)).toEqual([]);
  });

  test('an invalid item fails alone', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const writes = ['First', ' ', 'Third'].map(text =>
      createEntryWrite({ text }),
    );

    const { results } = await unwrapResult(
      owner.api.putEntryBatch(fileId, writes),
    );

    expect(results[1]).toEqual({
      id: writes[1]?.id,
      error: {
        code: 'validation_error',
        message: expect.any(String),
        fields: { text: [expect.any(String)] },
      },
    });
    expect(await getTexts(owner, fileId)).toEqual(['First', 'Third']);
  });

  test('items past the entry limit fail, and earlier ones are stored', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    await addEntries(owner, fileId, 99);

    const { results } = await unwrapResult(
      owner.api.putEntryBatch(fileId, createWrites(2)),
    );

    expect(results).toMatchObject([
      { applied: true },
      { error: { code: 'entry_limit' } },
    ]);
  });

  test('a child may follow its parent in the same batch', async () => {
    const { owner, fileId } = await setUpOwnFile(server, { technique: 'qa' });
    const question = createEntryWrite({ section: 'question' });
    const answer = createEntryWrite({
      section: 'answer',
      parentId: question.id,
    });

    const { results } = await unwrapResult(
      owner.api.putEntryBatch(fileId, [question, answer]),
    );

    expect(results).toMatchObject([{ applied: true }, { applied: true }]);
  });

  test('two writes to one entry apply in order', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const creation = createEntryWrite({ text: 'First' });
    const update = {
      id: creation.id,
      text: 'Second',
      baseUpdatedAt: PAST_TIME,
      updatedAt: addSeconds(PAST_TIME, 1),
    };

    const { results } = await unwrapResult(
      owner.api.putEntryBatch(fileId, [creation, update]),
    );

    expect(results).toMatchObject([
      { entry: { text: 'First' } },
      { entry: { text: 'Second' } },
    ]);
    expect(await getTexts(owner, fileId)).toEqual(['Second']);
  });

  test('a repeated batch applies nothing and keeps the revision', async () => {
    const { owner, fileId } = await setUpOwnFile(server);
    const writes = createWrites(2);
    await unwrapResult(owner.api.putEntryBatch(fileId, writes));

    const result = await unwrapResult(owner.api.putEntryBatch(fileId, writes));

    expect(result).toMatchObject({
      revision: 2,
      results: [{ applied: false }, { applied: false }],
    });
  });
}
