export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

const SIGN_IN_CODE_IN_SUBJECT = /^\d{6}(?= is your )/;

/** The code in the latest sign-in message to `email`, if there is one. */
export function findSignInCode(
  messages: MailMessage[],
  email: string,
): string | undefined {
  return messages
    .filter(({ to }) => to === email.trim().toLowerCase())
    .map(({ subject }) => SIGN_IN_CODE_IN_SUBJECT.exec(subject)?.[0])
    .findLast(Boolean);
}
