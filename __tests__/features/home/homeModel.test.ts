import type { SyncStatus } from '../../../src/domain/syncStatus';
import {
  listHomeItems,
  selectHeaderSyncState,
  selectRecentFile,
  selectSyncMark,
} from '../../../src/features/home/homeModel';
import { buildState } from './buildState';

const SESSION = {
  user: { id: 'owner', email: 'owner@example.com', displayName: 'Owner' },
  isExpired: false,
};

function buildProjects(count: number) {
  const projects = Array.from({ length: count }, (_, index) => ({
    id: `project-${index}`,
    title: `Project ${index}`,
    problem: '',
    ownerId: null,
    createdAt: index,
    isOnServer: false,
  }));
  return Object.fromEntries(projects.map(project => [project.id, project]));
}

describe('selectRecentFile', () => {
  test('prefers the file opened last to the one updated last', () => {
    const state = buildState([{}, {}]);
    state.preferences.lastOpenedFileId = 'file-1';

    expect(selectRecentFile(state)?.id).toBe('file-1');
  });

  test('skips a file that the user cannot open', () => {
    const state = buildState([{ role: 'editor', collaborative: false }, {}]);
    state.preferences.lastOpenedFileId = 'file-0';

    expect(selectRecentFile(state)?.id).toBe('file-1');
  });
});

describe('selectHeaderSyncState', () => {
  const downloadProgress = { completedCount: 0, totalCount: 3 };

  function buildSignedInState(state: SyncStatus['state']) {
    const syncStatus = { state, pendingCount: 0, cause: null };
    return buildState([], { session: SESSION, syncStatus });
  }

  test('is null while signed out', () => {
    expect(selectHeaderSyncState(buildState([]))).toBeNull();
  });

  test('is "saved" when no download is running', () => {
    expect(selectHeaderSyncState(buildSignedInState('saved'))).toBe('saved');
  });

  test.each([
    ['saved', null],
    ['offline', 'offline'],
  ] as const)('maps %s to %s during a download', (syncState, expectedState) => {
    const state = { ...buildSignedInState(syncState), downloadProgress };

    expect(selectHeaderSyncState(state)).toBe(expectedState);
  });
});

describe('selectSyncMark', () => {
  test.each([
    ['saved', 0, null],
    ['savedLocally', 0, 'savedLocally'],
    ['saving', 1, 'saving'],
    ['offline', 0, null],
    ['offline', 1, 'offline'],
    ['error', 0, null],
    ['error', 1, 'error'],
  ] as const)(
    'maps %s with pendingCount %i to %s',
    (syncState, pendingCount, expectedMark) => {
      const status = { state: syncState, pendingCount, cause: null };
      const state = buildState([{}], {
        session: SESSION,
        syncStatusByFileId: { 'file-0': status },
      });

      expect(selectSyncMark(state, 'file-0')).toBe(expectedMark);
    },
  );

  test('marks no local file while signed out', () => {
    expect(selectSyncMark(buildState([{}]), 'file-0')).toBeNull();
  });
});

describe('listHomeItems', () => {
  test('leaves shared files out of the counter', () => {
    const items = listHomeItems(buildState([{}, { role: 'viewer' }]), false);

    expect(items[0]).toMatchObject({ type: 'ownFilesHeader', fileCount: 1 });
  });

  test('lists shared files above the first steps', () => {
    const items = listHomeItems(buildState([{ role: 'viewer' }]), false);

    expect(items.map(item => item.type).slice(-2)).toEqual([
      'file',
      'firstSteps',
    ]);
  });

  test('has no empty state during the first download', () => {
    const downloadProgress = { completedCount: 0, totalCount: 3 };

    const items = listHomeItems(buildState([], { downloadProgress }), false);

    expect(items.map(item => item.type)).toEqual(['ownFilesHeader']);
  });

  test.each([
    [4, false, 4],
    [5, false, 3],
    [5, true, 5],
  ])(
    'of %i projects with isExpanded %s lists %i',
    (projectCount, isExpanded, expectedCount) => {
      const state = buildState([], { projects: buildProjects(projectCount) });

      const items = listHomeItems(state, isExpanded);

      expect(items.filter(item => item.type === 'project')).toHaveLength(
        expectedCount,
      );
    },
  );
});
