import { useEffect, useState, type ReactElement } from 'react';
import type { MailMessage } from '../../mail';
import { Section } from './controls';
import type { PhoneProps } from './phoneSections';

const POLL_INTERVAL_MS = 1000;
const MAX_MESSAGE_COUNT = 5;

export function MailSection({ phone }: PhoneProps): ReactElement {
  const [messages, setMessages] = useState<MailMessage[]>([]);

  useEffect(() => {
    const timer = setInterval(
      () => phone.readMail().then(setMessages, () => setMessages([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [phone]);

  return (
    <Section title="Mail">
      {messages.length === 0 && (
        <p>Sign-in codes and invitations arrive here.</p>
      )}
      {messages
        .map(({ to, subject, text }, index) => (
          <details key={index} open={index === messages.length - 1}>
            <summary>{subject}</summary>
            <p>To {to}</p>
            <pre>{text}</pre>
          </details>
        ))
        .slice(-MAX_MESSAGE_COUNT)
        .reverse()}
    </Section>
  );
}
