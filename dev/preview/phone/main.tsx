import { createRoot, type Root } from 'react-dom/client';
import { App } from '../../../src/App';
import { applySeed, runHeadless } from '../../seeds/applySeed';
import { PHONE_READY_EVENT } from '../phoneControls';
import { LINK_PARAMETER } from '../routes';
import { deferDatabaseWrites } from './deferredWrites';
import { djangoConnection } from './djangoConnection';
import { simulateKeyboardFocus } from './keyboardFocus';
import { createMemoryConnection } from './memoryConnection';
import { createPersistentDevice } from './persistentDevice';
import './phone.css';
import { settingsStore } from './settings';
import { SystemChrome } from './SystemChrome';
import { simulateTextScale } from './textScale';

const { server } = settingsStore.getState();
const connection =
  server === 'memory' ? createMemoryConnection() : djangoConnection;
const device = createPersistentDevice({
  storageKey: `sparkfold.${server}`,
  network: connection.network,
  initialUrl: new URLSearchParams(window.location.search).get(LINK_PARAMETER),
});

const appServices = deferDatabaseWrites(device);

function launchApp(): Root {
  const root = createRoot(document.getElementById('root')!);
  root.render(
    <>
      <main id="app">
        <App services={appServices} />
      </main>
      <SystemChrome device={device} />
    </>,
  );
  return root;
}

let appRoot = launchApp();

async function runWithAppClosed<Value>(
  run: () => Promise<Value>,
): Promise<Value> {
  const { isForeground } = device.getState();
  device.setState({ isForeground: false });
  appRoot.unmount();
  // The store's last writes are promise callbacks, which run before any timer.
  await new Promise(resolve => setTimeout(resolve));
  device.terminateApp();
  device.setState({ isForeground });
  try {
    return await run();
  } finally {
    appRoot = launchApp();
  }
}

simulateKeyboardFocus(device);
simulateTextScale();

window.phone = {
  ...connection,
  device,
  settings: settingsStore,
  seed: seed =>
    runWithAppClosed(() => applySeed(device, seed, connection.readMail)),
  runAction: (name, args) =>
    runWithAppClosed(() =>
      runHeadless(device, actions => Reflect.apply(actions[name], null, args)),
    ),
  restart: () => window.location.reload(),
  erase() {
    device.erase();
    window.location.reload();
  },
};
window.parent.dispatchEvent(new Event(PHONE_READY_EVENT));
