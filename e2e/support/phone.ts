import type { Page } from '@playwright/test';
import { findSignInCode, type MailMessage } from '../../dev/mail';
import type {} from '../../dev/preview/phoneControls';
import { LINK_PARAMETER, PHONE_ONLY_PARAMETER } from '../../dev/preview/routes';
import { SCREEN_SIZES, type ScreenSize } from '../../dev/preview/screenSizes';
import type { Seed, SeededFile } from '../../dev/seeds/seedTypes';
import type {
  DeviceState,
  FailableOperation,
  SharedItem,
} from '../../dev/standIns/deviceState';
import { pollUntil } from '../../scripts/support/pollUntil';
import type { Actions } from '../../src/store/createAppStore';

/** One simulated phone: a browser context with its own storage. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Kills the app and launches it again, from `link` if one is given. */
  async restart(link?: string): Promise<void> {
    const url = new URL(`/?${PHONE_ONLY_PARAMETER}`, process.env.PREVIEW_URL);
    if (link) {
      url.searchParams.set(LINK_PARAMETER, link);
    }
    await this.page.goto(url.href);
    await this.waitForLaunch();
  }

  /** Relaunches the app with `seed` applied. Resolves to its files, in order. */
  async seed(seed: Seed): Promise<SeededFile[]> {
    const files = await this.page.evaluate(
      value => window.phone.seed(value),
      seed,
    );
    await this.waitForLaunch();
    return files;
  }

  /** Relaunches the app after running one store action and a sync. */
  async runAction<Name extends keyof Actions>(
    name: Name,
    ...args: Parameters<Actions[Name]>
  ): Promise<Awaited<ReturnType<Actions[Name]>>> {
    const result = await this.page.evaluate(
      call => window.phone.runAction(call.name, call.args),
      { name: name as keyof Actions, args: args as unknown[] },
    );
    await this.waitForLaunch();
    return result as Awaited<ReturnType<Actions[Name]>>;
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.phone.device.getState());
  }

  setDeviceState(state: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(
      value => window.phone.device.setState(value),
      state,
    );
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.setDeviceState({ isConnected: !isOffline });
  }

  setFailing(operation: FailableOperation, isFailing: boolean): Promise<void> {
    return this.page.evaluate(args => window.phone.device.setFailing(...args), [
      operation,
      isFailing,
    ] as const);
  }

  /** Opens a deep link while the app is running. */
  openLink(url: string): Promise<void> {
    return this.page.evaluate(
      value => window.phone.device.openLink(value),
      url,
    );
  }

  setScreenSize(size: ScreenSize): Promise<void> {
    return this.page.setViewportSize(SCREEN_SIZES[size]);
  }

  setTextScale(scale: number): Promise<void> {
    return this.page.evaluate(
      textScale => window.phone.settings.setState({ textScale }),
      scale,
    );
  }

  /** From now on, a keyboard takes its space while a text field has the focus. */
  enableKeyboard(): Promise<void> {
    return this.page.evaluate(() =>
      window.phone.settings.setState({ isKeyboardSimulated: true }),
    );
  }

  /** The latest item that went through the share sheet. */
  waitForSharedItem(): Promise<SharedItem> {
    return pollUntil('a shared item', async () =>
      (await this.getDeviceState()).sharedItems.at(-1),
    );
  }

  /** The messages that the server has sent to `email`, oldest first. */
  async readMail(email: string): Promise<MailMessage[]> {
    const messages = await this.page.evaluate(() => window.phone.readMail());
    return messages.filter(({ to }) => to === email);
  }

  waitForSignInCode(email: string): Promise<string> {
    return pollUntil(`a sign-in code for ${email}`, async () =>
      findSignInCode(await this.readMail(email), email),
    );
  }

  private async waitForLaunch(): Promise<void> {
    await this.page.waitForFunction(
      () => window.phone?.device.getState().isSplashVisible === false,
      undefined,
      { timeout: 60_000 },
    );
  }
}
