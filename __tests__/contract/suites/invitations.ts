import { unwrapResult } from '../../api/results';
import {
  addEntry,
  createFile,
  getSnapshot,
  setUpSharedFile,
} from '../support/fixtures';
import { signUp, type Participant } from '../support/participants';
import type { TestServer } from '../support/servers';
import { subscribe } from '../support/sockets';

export function defineInvitationTests(server: TestServer) {
  /** `invitee` has an account with the display name "Outsider". */
  async function setUpInvitation() {
    const [sharedFile, invitee] = await Promise.all([
      setUpSharedFile(server),
      signUp(server, 'outsider'),
    ]);
    const { owner, fileId } = sharedFile;
    const member = await unwrapResult(
      owner.api.inviteGuest(fileId, invitee.email, 'editor'),
    );
    const getInviteeName = async (caller: Participant) =>
      (await getSnapshot(caller, fileId)).members.at(-1)?.displayName;
    const localPart = invitee.email.split('@')[0];
    return { ...sharedFile, invitee, member, localPart, getInviteeName };
  }
  type Invitation = Awaited<ReturnType<typeof setUpInvitation>>;

  test("no response to the owner shows a pending guest's name", async () => {
    const { owner, invitee, fileId, member, localPart, getInviteeName } =
      await setUpInvitation();

    const repeated = await unwrapResult(
      owner.api.inviteGuest(fileId, invitee.email, 'editor'),
    );
    const demoted = await unwrapResult(
      owner.api.updateGuestRole(fileId, invitee.id, 'viewer'),
    );

    expect(member.displayName).toBe(localPart);
    expect(repeated.displayName).toBe(localPart);
    expect(demoted.displayName).toBe(localPart);
    expect(await getInviteeName(owner)).toBe(localPart);
  });

  test('other guests see a pending guest as "Guest"', async () => {
    const { viewer, getInviteeName } = await setUpInvitation();

    expect(await getInviteeName(viewer)).toBe('Guest');
  });

  test.each<[string, (invitation: Invitation) => Promise<unknown>]>([
    [
      'downloading the file',
      ({ invitee, fileId }) => getSnapshot(invitee, fileId),
    ],
    [
      'changing their name',
      ({ invitee }) => unwrapResult(invitee.api.updateAccount('Ana')),
    ],
  ])('a pending guest %s changes nothing for the owner', async (_name, act) => {
    const invitation = await setUpInvitation();
    const { owner, fileId } = invitation;
    const snapshot = await getSnapshot(owner, fileId);

    await act(invitation);

    expect(await getSnapshot(owner, fileId)).toEqual(snapshot);
  });

  test.each<
    [string, (invitation: Invitation, code: string) => Promise<unknown>]
  >([
    ['opening the socket', ({ invitee, fileId }) => subscribe(invitee, fileId)],
    ['writing an entry', ({ invitee, fileId }) => addEntry(invitee, fileId)],
    [
      'joining by code',
      ({ invitee }, code) => unwrapResult(invitee.api.joinFile(code)),
    ],
  ])("%s shows the guest's name, with an event", async (_name, act) => {
    const invitation = await setUpInvitation();
    const { owner, fileId, getInviteeName } = invitation;
    const code = await unwrapResult(owner.api.createJoinCode(fileId));
    const socket = await subscribe(owner, fileId);

    await act(invitation, code);

    expect(await socket.waitForEvent('file.changed')).toMatchObject({
      revision: socket.readyRevision + 1,
    });
    expect(await getInviteeName(owner)).toBe('Outsider');
  });

  test('only the first socket of a guest raises the revision', async () => {
    const { invitee, fileId } = await setUpInvitation();

    const firstSocket = await subscribe(invitee, fileId);
    const secondSocket = await subscribe(invitee, fileId);

    expect(secondSocket.readyRevision).toBe(firstSocket.readyRevision);
  });

  test('only an invited guest has invitedAt', async () => {
    const { invitee, fileId, member } = await setUpInvitation();

    const { members } = await getSnapshot(invitee, fileId);

    expect(members.map(({ invitedAt }) => invitedAt)).toEqual([
      null,
      null,
      null,
      member.addedAt,
    ]);
  });

  test("an invitation reaches only its guest's socket on the owner's other file", async () => {
    const { owner, editor, viewer, fileId } = await setUpSharedFile(server);
    const otherFileId = await createFile(owner);
    const editorSocket = await subscribe(editor, fileId);
    const viewerSocket = await subscribe(viewer, fileId);

    await unwrapResult(
      owner.api.inviteGuest(otherFileId, editor.email, 'viewer'),
    );
    await addEntry(owner, fileId);

    await viewerSocket.waitForEvent('entry.upsert');
    expect(await editorSocket.waitForEvent('file.shared')).toEqual({
      type: 'file.shared',
    });
    expect(viewerSocket.events).not.toContainEqual({ type: 'file.shared' });
  });
}
