import { useEffect, useState, type ReactElement } from 'react';
import type { Fault } from '../../memoryServer';
import type { FaultControls } from '../phoneControls';
import { Section, Select } from './controls';
import type { PhoneProps } from './phoneSections';

const SERVER_OPTIONS = { Django: 'django', 'In memory': 'memory' } as const;

const DELAY_OPTIONS = { None: 0, '0.5 s': 500, '3 s': 3000 };

const FAULT_OPTIONS: Record<string, Fault | null> = {
  Succeed: null,
  'Fail with 500': { kind: 'serverError' },
  'Time out': { kind: 'hang' },
  'Lose the response': { kind: 'loseResponse' },
  'Hit a captive portal': { kind: 'captivePortal' },
  'Refuse with 401': { kind: 'refuse', code: 'not_authenticated' },
  'Refuse with 403': { kind: 'refuse', code: 'read_only' },
  'Refuse with 429': {
    kind: 'refuse',
    code: 'rate_limited',
    retryAfterSeconds: 5,
  },
};

function FaultSelects({ faults }: { faults: FaultControls }): ReactElement {
  const [delayMs, setDelayMs] = useState(0);
  const [fault, setFault] = useState<Fault | null>(null);

  useEffect(() => {
    faults.setDelay(delayMs);
    faults.clearFaults();
    if (fault) {
      faults.addFault(fault, { count: Infinity });
    }
  }, [delayMs, fault, faults]);

  return (
    <>
      <Select
        label="Delay"
        value={delayMs}
        options={DELAY_OPTIONS}
        onChange={setDelayMs}
      />
      <Select
        label="Requests"
        value={fault}
        options={FAULT_OPTIONS}
        onChange={setFault}
      />
    </>
  );
}

export function ServerSection({ phone }: PhoneProps): ReactElement {
  return (
    <Section title="Server">
      <Select
        label="Connect to"
        value={phone.settings.getState().server}
        options={SERVER_OPTIONS}
        onChange={server => {
          phone.settings.setState({ server });
          phone.restart();
        }}
      />
      {phone.faults ? (
        <FaultSelects faults={phone.faults} />
      ) : (
        <p>The phone keeps separate files for each server.</p>
      )}
    </Section>
  );
}
