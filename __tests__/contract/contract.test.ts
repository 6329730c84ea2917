import { defineAccessTests } from './suites/access';
import { defineAccountDeletionTests } from './suites/accountDeletion';
import { defineAccountTests } from './suites/accounts';
import { defineBatchTests } from './suites/batches';
import { defineEntryTests } from './suites/entries';
import { defineEventTests } from './suites/events';
import { defineFileTests } from './suites/files';
import { defineInvitationTests } from './suites/invitations';
import { defineProjectTests } from './suites/projects';
import { defineRoundTests } from './suites/rounds';
import { defineSharingTests } from './suites/sharing';
import { defineTechniqueTests } from './suites/techniques';
import { defineVoteTests } from './suites/votes';
import {
  startDjangoServer,
  startMemoryServer,
  type TestServer,
} from './support/servers';
import { closeAllSockets } from './support/sockets';

// The suites share one file so that Django starts, and migrates, only once.
describe.each([
  ['in-memory server', startMemoryServer],
  ['Django', startDjangoServer],
])('%s', (_name, startServer) => {
  let runningServer: TestServer;
  const server: TestServer = {
    createNetwork: () => runningServer.createNetwork(),
    getMail: () => runningServer.getMail(),
    stop: () => runningServer.stop(),
  };

  beforeAll(async () => {
    runningServer = await startServer();
  });
  afterEach(closeAllSockets);
  afterAll(server.stop);

  describe('accounts', () => defineAccountTests(server));
  describe('account deletion', () => defineAccountDeletionTests(server));
  describe('files', () => defineFileTests(server));
  describe('entries', () => defineEntryTests(server));
  describe('techniques', () => defineTechniqueTests(server));
  describe('batches', () => defineBatchTests(server));
  describe('projects', () => defineProjectTests(server));
  describe('sharing', () => defineSharingTests(server));
  describe('invitations', () => defineInvitationTests(server));
  describe('access', () => defineAccessTests(server));
  describe('events', () => defineEventTests(server));
  describe('rounds', () => defineRoundTests(server));
  describe('votes', () => defineVoteTests(server));
});
