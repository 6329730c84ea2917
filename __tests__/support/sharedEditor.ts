import { act } from '@testing-library/react-native';
import { createMemoryServer } from '../../dev/memoryServer';
import type { SeedFile } from '../../dev/seeds/seedTypes';
import type { DeviceState } from '../../dev/standIns/deviceState';
import { TEST_LOGINS } from '../../dev/testLogins';
import type { GuestRole } from '../../src/domain/types';
import type { Actions } from '../../src/store/createAppStore';
import { createRemotePhone } from './createRemotePhone';
import { openFile } from './editorSteps';
import { renderApp } from './renderApp';

/** Launches the app as a guest of `file`. `runAsOwner` acts on the owner's phone. */
export async function renderGuestHome(
  file: SeedFile,
  guestRole: GuestRole = 'editor',
  deviceState: Partial<DeviceState> = {},
) {
  const server = createMemoryServer();
  const owner = await createRemotePhone(server, {
    user: TEST_LOGINS.owner,
    files: [{ ...file, guestRole }],
  });
  const { id: fileId, joinCode } = owner.files[0]!;
  const app = await renderApp({
    server,
    deviceState,
    user: TEST_LOGINS[guestRole],
    joinCodes: [joinCode],
  });

  async function runAsOwner<Value>(
    callback: (actions: Actions) => Value | Promise<Value>,
  ): Promise<Value> {
    return act(() => owner.run(callback));
  }
  return { ...app, fileId, runAsOwner };
}

/** As `renderGuestHome`, and opens the file. */
export async function renderGuestEditor(
  file: SeedFile,
  guestRole?: GuestRole,
  deviceState?: Partial<DeviceState>,
) {
  const app = await renderGuestHome(file, guestRole, deviceState);
  await openFile(file.title);
  return app;
}
