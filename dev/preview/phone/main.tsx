import { createRoot, type Root } from 'react-dom/client';
import { App } from '../../../src/App';
import type { MailMessage } from '../../mail';
import { applySeed, runHeadless } from '../../seeds/applySeed';
import { PHONE_READY_EVENT } from '../phoneControls';
import { LINK_PARAMETER, MAIL_PATH } from '../routes';
import { browserNetwork } from './browserNetwork';
import { simulateKeyboardFocus } from './keyboardFocus';
import { createPersistentDevice } from './persistentDevice';
import './phone.css';
import { settingsStore } from './settings';
import { SystemChrome } from './SystemChrome';
import { simulateTextScale } from './textScale';

const device = createPersistentDevice(
  browserNetwork,
  new URLSearchParams(window.location.search).get(LINK_PARAMETER),
);

function launchApp(): Root {
  const root = createRoot(document.getElementById('root')!);
  root.render(
    <>
      <main id="app">
        <App services={device.services} />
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
  appRoot.unmount();
  // The store's last writes are promise callbacks, which run before any timer.
  await new Promise(resolve => setTimeout(resolve));
  device.terminateApp();
  try {
    return await run();
  } finally {
    appRoot = launchApp();
  }
}

async function readMail(): Promise<MailMessage[]> {
  return (await fetch(MAIL_PATH)).json();
}

simulateKeyboardFocus(device);
simulateTextScale();

window.phone = {
  device,
  settings: settingsStore,
  readMail,
  seed: seed => runWithAppClosed(() => applySeed(device, seed, readMail)),
  runAction: (name, args) =>
    runWithAppClosed(() =>
      runHeadless(device, actions => Reflect.apply(actions[name], null, args)),
    ),
  restart: () => window.location.reload(),
  erase() {
    device.terminateApp();
    // This listener runs after the device's own, which saves it.
    window.addEventListener('pagehide', () => localStorage.clear());
    window.location.reload();
  },
};
window.parent.dispatchEvent(new Event(PHONE_READY_EVENT));
