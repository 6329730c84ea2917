import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PHONE_READY_EVENT, type PhoneControls } from '../phoneControls';
import { PHONE_ONLY_PARAMETER } from '../routes';
import { SCREEN_SIZES } from '../screenSizes';
import { Section, Select } from './controls';
import { MailSection } from './MailSection';
import {
  DeviceSection,
  FailuresSection,
  LinkSection,
  SamplesSection,
} from './phoneSections';
import { ServerSection } from './ServerSection';
import { SharedSection } from './SharedSection';

const SIZE_OPTIONS = {
  'Phone, 390 dp': SCREEN_SIZES.phone,
  'Small phone, 320 dp': SCREEN_SIZES.small,
  'Tablet, 800 dp': SCREEN_SIZES.tablet,
};

const APPEARANCE_OPTIONS = {
  'As this computer': 'light dark',
  Light: 'light',
  Dark: 'dark',
};

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PhoneControls>();
  const [size, setSize] = useState(SCREEN_SIZES.phone);
  const [colorScheme, setColorScheme] = useState('light dark');

  useEffect(() => {
    const connect = () => setPhone(frameRef.current?.contentWindow?.phone);
    window.addEventListener(PHONE_READY_EVENT, connect);
    return () => window.removeEventListener(PHONE_READY_EVENT, connect);
  }, []);

  return (
    <>
      <iframe
        ref={frameRef}
        title="Sparkfold on a phone"
        src={`?${PHONE_ONLY_PARAMETER}`}
        style={{ width: size.width, maxHeight: size.height, colorScheme }}
      />
      <aside>
        <h1>Sparkfold preview</h1>
        {phone && (
          <div className="sections">
            <DeviceSection phone={phone} />
            <Section title="Display">
              <Select
                label="Screen"
                value={size}
                options={SIZE_OPTIONS}
                onChange={setSize}
              />
              <Select
                label="System appearance"
                value={colorScheme}
                options={APPEARANCE_OPTIONS}
                onChange={setColorScheme}
              />
            </Section>
            <SamplesSection phone={phone} />
            <ServerSection phone={phone} />
            <MailSection phone={phone} />
            <SharedSection phone={phone} />
            <LinkSection phone={phone} />
            <FailuresSection phone={phone} />
          </div>
        )}
      </aside>
    </>
  );
}
