import { TEST_LOGINS } from '../../dev/testLogins';
import {
  selectLocalFiles,
  selectProjects,
  selectUploadCapacity,
} from '../../src/store/selectors';
import { Phone, unwrap } from './support/phone';
import {
  buildTexts,
  createFile,
  launchPhone,
  server,
  setUpSharedFile,
  setUpTwoPhones,
} from './support/scenarios';
import { advanceTime, flushPromises } from './support/time';

const { email } = TEST_LOGINS.owner;

describe('signing in', () => {
  test('accepts a pasted code with a space', async () => {
    const phone = await launchPhone();
    await phone.actions.requestSignInCode(' Owner@Example.com');
    const code = server.getSignInCode(email).replace(/^.../, '$& ');

    const result = await phone.actions.verifySignInCode(email, code);

    expect(unwrap(result)).toMatchObject({ user: { email, displayName: '' } });
  });

  test('refuses a wrong code', async () => {
    const phone = await launchPhone();

    const result = await phone.actions.verifySignInCode(email, '000000');

    expect(result).toMatchObject({ reason: 'invalidCode' });
  });

  test('says when the server is unreachable', async () => {
    const phone = await launchPhone();
    phone.network.setOffline(true);

    expect(await phone.actions.requestSignInCode(email)).toMatchObject({
      reason: 'serverUnavailable',
    });
  });

  test('keeps the session and the display name through a restart', async () => {
    const phone = await launchPhone('owner');
    await phone.actions.updateDisplayName(' Owner ');

    await phone.restart();

    expect(phone.state.session?.user.displayName).toBe('Owner');
    expect(phone.state.syncStatus.state).toBe('saved');
  });

  test('reports the progress of the first download', async () => {
    const first = await launchPhone('owner');
    buildTexts(2).forEach(() => createFile(first));
    const phone = await launchPhone();
    const steps = new Set();
    phone.appStore.store.subscribe(state => steps.add(state.downloadProgress));

    await phone.signIn(TEST_LOGINS.owner);

    expect(steps).toContainEqual({ completedCount: 1, totalCount: 2 });
    expect(phone.state.downloadProgress).toBeNull();
  });

  test('a new database clears a token left in the keychain', async () => {
    const phone = new Phone(server);
    phone.device.setState({ token: server.signIn(email).token });

    await phone.launch();

    expect(phone.device.getState().token).toBeNull();
  });

  test('a database restored without its token asks for sign-in and keeps its files', async () => {
    const { first, fileId } = await setUpTwoPhones();
    first.device.setState({ token: null });

    await first.restart();

    expect(first.getStatus(fileId).cause).toBe('signInRequired');
    expect(first.getTexts(fileId)).toEqual(['123']);
  });
});

describe('uploading local files', () => {
  test('sends only the chosen files, with their projects', async () => {
    const phone = await launchPhone();
    const fileId = createFile(phone, ['Chosen']);
    const localFileId = createFile(phone);
    phone.actions.createProject({ title: 'Launch', fileIds: [fileId] });
    await phone.signIn(TEST_LOGINS.owner);

    unwrap(phone.actions.uploadLocalFiles([fileId]));
    await flushPromises();

    const other = await launchPhone('owner');
    expect(Object.values(other.state.files)).toMatchObject([
      { id: fileId, projectId: selectProjects(other.state)[0]!.id },
    ]);
    expect(other.getTexts(fileId)).toEqual(['Chosen']);
    expect(phone.getStatus(localFileId).state).toBe('savedLocally');
  });

  test('refuses more files than the account has room for', async () => {
    const first = await launchPhone('owner');
    buildTexts(9).forEach(() => createFile(first));
    const phone = await launchPhone();
    const fileIds = [createFile(phone), createFile(phone)];
    await phone.signIn(TEST_LOGINS.owner);

    const result = phone.actions.uploadLocalFiles(fileIds);

    expect(result).toMatchObject({ reason: 'fileLimit' });
    expect(selectUploadCapacity(phone.state)).toBe(1);
    expect(Object.keys(phone.state.files)).toHaveLength(11);
  });
});

describe('signing out', () => {
  async function setUpUnsynced() {
    const { first: phone, fileId } = await setUpTwoPhones();
    await phone.setConnected(false);
    phone.actions.addEntry(fileId, { text: 'Unsynced' });
    phone.actions.setDraft(fileId, 'composer', 'Half');
    return { phone, fileId };
  }

  test('is preceded by a count of what is unsynced', async () => {
    const { phone } = await setUpUnsynced();

    expect(phone.actions.getUnsyncedSummary()).toEqual({
      changeCount: 1,
      draftCount: 1,
      recoveredTextCount: 0,
    });
  });

  test('works offline, and leaves nothing of the account', async () => {
    const { phone } = await setUpUnsynced();

    await phone.actions.signOut({ keepLocalCopies: false });
    await phone.restart();

    expect(phone.state.session).toBeNull();
    expect([phone.state.files, phone.state.drafts]).toEqual([{}, {}]);
    expect(phone.device.getState().token).toBeNull();
  });

  test('can keep unsynced work, in a copy with new ids and no authors', async () => {
    const { phone, fileId } = await setUpUnsynced();

    await phone.actions.signOut({ keepLocalCopies: true });

    const [copy] = selectLocalFiles(phone.state);
    expect(copy?.id).not.toBe(fileId);
    expect(phone.getEntries(copy!.id)).toMatchObject([
      { text: '123', authorId: null },
      { text: 'Unsynced', authorId: null },
    ]);
    expect(phone.getRecoveredTexts()).toEqual(['Half']);
  });

  test('keeps a local file in its project', async () => {
    const phone = await launchPhone();
    const fileId = createFile(phone);
    await phone.signIn(TEST_LOGINS.owner);
    phone.actions.createProject({ title: 'Launch', fileIds: [fileId] });

    await phone.actions.signOut({ keepLocalCopies: false });

    expect(selectProjects(phone.state)).toMatchObject([
      { id: phone.state.files[fileId]?.projectId, ownerId: null },
    ]);
  });

  test('ignores a snapshot that arrives afterwards', async () => {
    const { first, second } = await setUpTwoPhones();
    createFile(first);
    await flushPromises();
    second.network.setDelay(1000);
    second.actions.syncNow();
    await advanceTime(2500);

    await second.actions.signOut({ keepLocalCopies: false });
    await advanceTime(2000);

    expect(second.state.files).toEqual({});
  });
});

describe('after the token is revoked', () => {
  async function setUp() {
    const { first: phone, second, fileId } = await setUpTwoPhones([]);
    server.revokeToken(phone.device.getState().token!);
    phone.actions.addEntry(fileId, { text: 'Queued' });
    await flushPromises();
    return { phone, second, fileId };
  }

  test('the status asks for sign-in, with the pending count', async () => {
    const { phone } = await setUp();

    expect(phone.state.syncStatus).toEqual({
      state: 'error',
      cause: 'signInRequired',
      pendingCount: 1,
    });
  });

  test('the same user’s sign-in sends the queue', async () => {
    const { phone, second, fileId } = await setUp();
    await phone.restart();

    await phone.signIn(TEST_LOGINS.owner);
    await second.actions.syncNow();

    expect(second.getTexts(fileId)).toEqual(['Queued']);
  });

  test('a different user’s sign-in waits for the sign-out choice', async () => {
    const { phone } = await setUp();

    const outcome = await phone.signIn(TEST_LOGINS.outsider);

    expect(outcome).toMatchObject({
      status: 'differentUser',
      unsynced: { changeCount: 1 },
    });
    expect(phone.state.session?.user.email).toBe(email);
  });

  test('the queue is never sent as the different user', async () => {
    const { phone } = await setUp();
    await phone.signIn(TEST_LOGINS.outsider);
    const getRequests = phone.recordRequests();

    unwrap(await phone.actions.confirmAccountSwitch({ keepLocalCopies: true }));
    await flushPromises();

    expect(getRequests().map(({ method }) => method)).toEqual(['GET', 'GET']);
    expect(selectLocalFiles(phone.state)).toHaveLength(1);
  });
});

describe('deleting the account', () => {
  test('signs out, and removes the files from guests', async () => {
    const { owner, editor } = await setUpSharedFile();

    unwrap(await owner.actions.deleteAccount());
    await editor.actions.syncNow();

    expect(owner.state.session).toBeNull();
    expect([owner.state.files, editor.state.files]).toEqual([{}, {}]);
  });

  test('removes nothing without the server’s confirmation', async () => {
    const { first, fileId } = await setUpTwoPhones();
    first.network.addFault({ kind: 'captivePortal' });

    const result = await first.actions.deleteAccount();

    expect(result).toMatchObject({ reason: 'serverUnavailable' });
    expect(first.getTexts(fileId)).toEqual(['123']);
  });

  test('is confirmed by a retry after a lost response', async () => {
    const { first } = await setUpTwoPhones();
    first.network.addFault({ kind: 'loseResponse' });
    await first.actions.deleteAccount();

    unwrap(await first.actions.deleteAccount());

    expect(first.state.session).toBeNull();
    expect(first.notices).toEqual([]);
  });

  test('signs out the account’s other phones', async () => {
    const { first, second } = await setUpTwoPhones();
    await first.actions.deleteAccount();

    await second.actions.syncNow();

    expect(second.state.session).toBeNull();
    expect(second.state.files).toEqual({});
    expect(second.notices).toEqual([{ type: 'accountDeleted' }]);
  });
});
