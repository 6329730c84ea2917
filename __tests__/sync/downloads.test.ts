import { TEST_LOGINS } from '../../dev/testLogins';
import { unwrap } from './support/phone';
import { createFile, launchPhone, server } from './support/scenarios';
import { advanceTime } from './support/time';

async function setUpJoinCode() {
  const owner = await launchPhone('owner');
  const fileId = createFile(owner, ['Shared']);
  const joinCode = unwrap(await owner.actions.createJoinCode(fileId));
  return { owner, fileId, joinCode, guest: await launchPhone('viewer') };
}

describe('a shared file whose first snapshot fails', () => {
  async function setUp() {
    const { guest, fileId, joinCode } = await setUpJoinCode();
    guest.network.addFault({ kind: 'serverError' }, { method: 'GET' });
    return { guest, fileId, result: await guest.actions.joinFile(joinCode) };
  }

  test('is not offered as an empty file', async () => {
    const { guest, result } = await setUp();

    expect(result).toMatchObject({ reason: 'serverUnavailable' });
    expect(guest.state.files).toEqual({});
  });

  test('arrives whole with the retry', async () => {
    const { guest, fileId } = await setUp();

    await advanceTime(1000);

    expect(guest.getTexts(fileId)).toEqual(['Shared']);
  });
});

describe('a file of a technique that this version lacks', () => {
  function renameTechnique() {
    const state = JSON.stringify(server.saveState());
    server.restoreState(JSON.parse(state.replace('brainstorm', 'mindMap')));
  }

  test('is left on the server', async () => {
    const { owner, guest, fileId } = await setUpJoinCode();
    await owner.actions.inviteGuest(fileId, TEST_LOGINS.viewer.email, 'viewer');
    renameTechnique();

    await guest.actions.syncNow();

    expect(guest.state.files).toEqual({});
  });

  test('asks for an update when it is joined', async () => {
    const { guest, joinCode } = await setUpJoinCode();
    renameTechnique();

    const result = await guest.actions.joinFile(joinCode);

    expect(result).toMatchObject({ reason: 'updateRequired' });
  });
});
