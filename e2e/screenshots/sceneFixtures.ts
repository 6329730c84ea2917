import type { Page } from '@playwright/test';
import type { SeedUser } from '../../dev/seeds/seedTypes';
import { test as baseTest } from '../support/fixtures';

export { expect } from '../support/fixtures';

export const LARGE_TEXT = { size: 'small', textScale: 2 } as const;

function renameUser({ email }: SeedUser, displayName: string): SeedUser {
  return {
    displayName,
    email: email.replace(/^[^@]+/, displayName.toLowerCase()),
  };
}

/** Gives the users first names, so that a picture doesn't show a role as a name. */
export const test = baseTest.extend({
  async users({ users }, provide) {
    await provide({
      owner: renameUser(users.owner, 'Mara'),
      editor: renameUser(users.editor, 'Jo'),
      viewer: renameUser(users.viewer, 'Sam'),
      outsider: renameUser(users.outsider, 'Ana'),
    });
  },
});

/** Answers each API request that carries a token with 401. */
export async function rejectToken(page: Page): Promise<void> {
  await page.route('**/api/**', route =>
    route.request().headers().authorization
      ? route.fulfill({
          status: 401,
          headers: { 'Server-Time': new Date().toISOString() },
          json: { code: 'not_authenticated', message: 'The token is invalid.' },
        })
      : route.fallback(),
  );
}
