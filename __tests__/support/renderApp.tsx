import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createMemoryServer, type MemoryServer } from '../../dev/memoryServer';
import { applySeed } from '../../dev/seeds/applySeed';
import type { Seed } from '../../dev/seeds/seedTypes';
import type { DeviceState } from '../../dev/standIns/deviceState';
import {
  createStandInDevice,
  type StandInDevice,
} from '../../dev/standIns/standInDevice';
import { App } from '../../src/App';

interface RenderAppOptions extends Seed {
  /** Pass one to share it with `createRemotePhone`. */
  server?: MemoryServer;
  /** The device's state at launch, after the seed is applied. */
  deviceState?: Partial<DeviceState>;
}

async function launchApp(device: StandInDevice): Promise<void> {
  render(<App services={device.services} />);
  await waitFor(() => expect(device.getState().isSplashVisible).toBe(false));
}

/** Launches the whole app on a stand-in phone, and waits for its first screen. */
export async function renderApp({
  server = createMemoryServer(),
  deviceState,
  ...seed
}: RenderAppOptions = {}) {
  const network = server.createNetwork();
  const device = createStandInDevice({ network });
  const files = await applySeed(device, seed, server.getMail);
  device.setState(deviceState ?? {});
  await launchApp(device);

  return {
    device,
    server,
    network,
    files,
    userEvent: userEvent.setup(),

    setDeviceState: (state: Partial<DeviceState>) =>
      act(async () => device.setState(state)),

    openLink: (url: string) => act(async () => device.openLink(url)),

    /** Sends the app to the background, kills it, and launches it again. */
    async restart() {
      await act(async () => device.setState({ isForeground: false }));
      device.terminateApp();
      await screen.unmountAsync();
      device.setState({ isForeground: true });
      await launchApp(device);
    },
  };
}
