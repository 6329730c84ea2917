import { pollUntil } from '../../scripts/support/pollUntil';
import { matchError, unwrapResult } from '../api/results';
import { getSnapshot, setUpOwnFile } from '../contract/support/fixtures';
import {
  createClient,
  createEmail,
  signUp,
} from '../contract/support/participants';
import { subscribe } from '../contract/support/sockets';
import { startDeployment } from './support/deployment';
import { startWritingGroup } from './support/writingGroup';

describe('the server process', () => {
  test('every write is stored once when it is killed and restarted', async () => {
    const { server, backend } = await startDeployment();
    const group = await startWritingGroup(server);

    await group.waitForWriteInFlight();
    await backend.stopServer('SIGKILL');
    await group.waitForFailedRequests();
    await backend.startServer();
    await group.waitForSavedWrites();

    await group.expectConvergence();
  });
});

describe('PostgreSQL', () => {
  test('every write is stored once when it crashes and restarts, and no request gets a 500', async () => {
    const { server, postgres } = await startDeployment();
    const group = await startWritingGroup(server);

    await group.waitForWriteInFlight();
    await postgres.crash();
    await group.waitForFailedRequests();
    await postgres.start();
    await group.waitForSavedWrites();

    await group.expectConvergence();
    expect(group.listStatuses()).toEqual([200, 204, 503]);
  });
});

describe('Redis', () => {
  test('writes succeed and phones converge while it stays down', async () => {
    const { server, redis } = await startDeployment();
    const group = await startWritingGroup(server);

    await group.waitForWriteInFlight();
    await redis.crash();
    await group.waitForSavedWrites();

    await group.expectConvergence();
    expect(group.listStatuses()).toEqual([200, 204]);
  });

  test('a socket that was open during its restart gets events again', async () => {
    const { server, redis } = await startDeployment();
    const { owner, fileId } = await setUpOwnFile(server);
    const socket = await subscribe(owner, fileId);

    await redis.crash();
    await redis.start();

    // Events that are published before the worker has subscribed again are lost, so keep writing.
    const event = await pollUntil('an event after the restart', async () => {
      await unwrapResult(owner.api.createJoinCode(fileId));
      return socket.events.find(({ type }) => type !== 'ready');
    });
    expect(event.type).toBe('file.changed');
  });

  test('sign-in answers 503 while it is down, and works once it is back', async () => {
    const { server, redis } = await startDeployment();
    const api = createClient(server.createNetwork());
    await signUp(server, 'owner');

    await redis.crash();
    const resultWhileDown = await api.requestSignInCode(createEmail('editor'));
    await redis.start();

    expect(resultWhileDown).toEqual(matchError(503, 'service_unavailable'));
    expect((await api.requestSignInCode(createEmail('editor'))).ok).toBe(true);
  });
});

describe('SMTP', () => {
  test('writes continue while more mail requests are stalled than the server has request slots', async () => {
    const slotCount = 4;
    const { server, smtp } = await startDeployment({
      environment: {
        EMAIL_TIMEOUT: '600',
        MAX_CONCURRENT_REQUESTS: String(slotCount),
      },
    });
    const group = await startWritingGroup(server);
    const api = createClient(server.createNetwork());

    smtp.stall();
    const mailRequests = Array.from({ length: slotCount * 3 }, () =>
      api.requestSignInCode(createEmail('outsider')),
    );
    await pollUntil(
      'each mail request to stall',
      () => smtp.getStalledCount() === mailRequests.length,
    );
    await group.waitForSavedWrites();
    smtp.resume();
    await Promise.all(mailRequests);

    await group.expectConvergence();
    expect(group.listStatuses()).toEqual([200, 204]);
  });

  test('a stall fails a sign-in code with 503, while an invitation stands', async () => {
    const { server, smtp } = await startDeployment({
      environment: { EMAIL_TIMEOUT: '3' },
    });
    const { owner, fileId } = await setUpOwnFile(server);
    const email = createEmail('viewer');

    smtp.stall();
    const [codeResult] = await Promise.all([
      owner.api.requestSignInCode(email),
      unwrapResult(owner.api.inviteGuest(fileId, email, 'viewer')),
    ]);

    expect(codeResult).toEqual(matchError(503, 'mail_unavailable'));
    expect((await getSnapshot(owner, fileId)).members[1]).toMatchObject({
      email,
      role: 'viewer',
    });
  });
});
