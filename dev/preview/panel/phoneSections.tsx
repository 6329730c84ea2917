import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  FULL_ACCOUNT_FILES,
  SAMPLE_FILES,
  TEN_SAMPLE_FILES,
} from '../../seeds/sampleFiles';
import type { SeedFile } from '../../seeds/seedTypes';
import { FAILABLE_OPERATIONS } from '../../standIns/deviceState';
import type { PhoneControls } from '../phoneControls';
import { Section, Select, Toggle } from './controls';

export interface PhoneProps {
  phone: PhoneControls;
}

const TEXT_SCALE_OPTIONS = { '100%': 1, '130%': 1.3, '200%': 2 };

const SAMPLE_SETS = {
  'Three files': [
    SAMPLE_FILES.brainstorm,
    SAMPLE_FILES.sixHats,
    SAMPLE_FILES.qa,
  ],
  'All ten techniques': TEN_SAMPLE_FILES,
  '10 × 100 ideas': FULL_ACCOUNT_FILES,
};

export function DeviceSection({ phone }: PhoneProps): ReactElement {
  const { isConnected, isForeground } = useStore(phone.device);
  const { isKeyboardSimulated, textScale } = useStore(phone.settings);
  return (
    <Section title="Phone">
      <Toggle
        label="Offline"
        isOn={!isConnected}
        onChange={isOn => phone.device.setState({ isConnected: !isOn })}
      />
      <Toggle
        label="App in the background"
        isOn={!isForeground}
        onChange={isOn => phone.device.setState({ isForeground: !isOn })}
      />
      <Toggle
        label="On-screen keyboard"
        isOn={isKeyboardSimulated}
        onChange={isOn =>
          phone.settings.setState({ isKeyboardSimulated: isOn })
        }
      />
      <Select
        label="Text size"
        value={textScale}
        options={TEXT_SCALE_OPTIONS}
        onChange={scale => phone.settings.setState({ textScale: scale })}
      />
      <div className="actions">
        <button onClick={phone.restart}>Restart the app</button>
        <button onClick={phone.erase}>Erase the phone</button>
      </div>
    </Section>
  );
}

export function SamplesSection({ phone }: PhoneProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState('');

  function addFiles(files: SeedFile[]): void {
    setErrorMessage('');
    phone.seed({ files }).catch(error => setErrorMessage(error.message));
  }

  return (
    <Section title="Sample files">
      <div className="actions">
        {Object.entries(SAMPLE_SETS).map(([label, files]) => (
          <button key={label} onClick={() => addFiles(files)}>
            {label}
          </button>
        ))}
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Section>
  );
}

export function LinkSection({ phone }: PhoneProps): ReactElement {
  const [url, setUrl] = useState('sparkfold://join/');
  return (
    <Section title="Open a link">
      <div className="actions">
        <input
          aria-label="Link"
          value={url}
          onChange={event => setUrl(event.target.value)}
        />
        <button onClick={() => phone.device.openLink(url)}>Open</button>
      </div>
    </Section>
  );
}

export function FailuresSection({ phone }: PhoneProps): ReactElement {
  const { failingOperations } = useStore(phone.device);
  return (
    <Section title="Make a service fail">
      {FAILABLE_OPERATIONS.map(operation => (
        <Toggle
          key={operation}
          label={operation}
          isOn={failingOperations.includes(operation)}
          onChange={isOn => phone.device.setFailing(operation, isOn)}
        />
      ))}
    </Section>
  );
}
