import {
  test as baseTest,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { randomBytes } from 'node:crypto';
import type { SeedUser } from '../../dev/seeds/seedTypes';
import { Phone } from './phone';

export { expect };

type UserRole = 'owner' | 'editor' | 'viewer' | 'outsider';

interface Fixtures {
  /** The app on a fresh install. Its page is the built-in `page` fixture. */
  phone: Phone;
  /** Opens the app on another fresh phone. */
  openPhone(): Promise<Phone>;
  /** Addresses that no other test uses, since all tests share one server. */
  users: Record<UserRole, SeedUser>;
  /** Uncaught exceptions on any phone. Any left here fail the test. */
  pageErrors: Error[];
}

async function launchPhone(page: Page, pageErrors: Error[]): Promise<Phone> {
  page.on('pageerror', error => pageErrors.push(error));
  // Each phone has its own address, so tests do not share a rate limit.
  await page.setExtraHTTPHeaders({
    'X-Forwarded-For': `10.${randomBytes(3).join('.')}`,
  });
  const phone = new Phone(page);
  await phone.restart();
  return phone;
}

export const test = baseTest.extend<Fixtures>({
  async pageErrors({}, provide) {
    const pageErrors: Error[] = [];
    await provide(pageErrors);
    expect(pageErrors.map(error => error.stack)).toEqual([]);
  },

  async phone({ page, pageErrors }, provide) {
    await provide(await launchPhone(page, pageErrors));
  },

  async openPhone({ browser, pageErrors }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return launchPhone(await context.newPage(), pageErrors);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async users({}, provide) {
    const domain = `${randomBytes(3).toString('hex')}.example.com`;
    const createUser = (displayName: string) => ({
      displayName,
      email: `${displayName.toLowerCase()}@${domain}`,
    });
    await provide({
      owner: createUser('Owner'),
      editor: createUser('Editor'),
      viewer: createUser('Viewer'),
      outsider: createUser('Outsider'),
    });
  },
});
