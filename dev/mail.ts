export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** The code in the latest sign-in message to `email`, if there is one. */
export function findSignInCode(
  messages: MailMessage[],
  email: string,
): string | undefined {
  return messages
    .filter(({ to }) => to === email.trim().toLowerCase())
    .map(({ subject, text }) => ({
      subject,
      code: /\b\d{6}\b/.exec(text)?.[0],
    }))
    .findLast(({ subject, code }) => code && /sign-in/i.test(subject))?.code;
}
