import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { DeviceStore } from '../../standIns/deviceState';

const KEY_ROWS = [
  [...'qwertyuiop'],
  [...'asdfghjkl'],
  [...'zxcvbnm'],
  ['123', 'space', 'return'],
];

const SIGNAL_BARS = 'M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z';

function StatusBar({ isConnected }: { isConnected: boolean }): ReactElement {
  return (
    <div className="status-bar">
      <span className="status-time" />
      <svg width="53" height="12" fill="currentColor">
        <path d={SIGNAL_BARS} opacity={isConnected ? 1 : 0.25} />
        <rect x="26" width="24" height="12" rx="4" />
        <rect x="51" y="4" width="2" height="4" rx="1" opacity="0.5" />
      </svg>
    </div>
  );
}

/** A picture of a keyboard. Typing uses the computer's own. */
function Keyboard(): ReactElement {
  return (
    <div className="keyboard">
      {KEY_ROWS.map(keys => (
        <div key={keys[0]} className="key-row">
          {keys.map(key => (
            // CSS draws the label, so that tests cannot match it as app text.
            <span key={key} data-key={key} />
          ))}
        </div>
      ))}
    </div>
  );
}

/** What the operating system draws around the app. */
export function SystemChrome({
  device,
}: {
  device: DeviceStore;
}): ReactElement {
  const isConnected = useStore(device, state => state.isConnected);
  const isKeyboardVisible = useStore(device, state => state.isKeyboardVisible);
  return (
    <div aria-hidden>
      <StatusBar isConnected={isConnected} />
      {isKeyboardVisible && <Keyboard />}
      <div className="home-indicator" />
    </div>
  );
}
