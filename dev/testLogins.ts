/** Accounts for the preview and the tests. Each signs in with a mailed code, like any other. */
export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', displayName: 'Owner' },
  editor: { email: 'editor@example.com', displayName: 'Editor' },
  viewer: { email: 'viewer@example.com', displayName: 'Viewer' },
  outsider: { email: 'outsider@example.com', displayName: 'Outsider' },
} as const;
