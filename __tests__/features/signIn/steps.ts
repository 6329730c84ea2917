import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton } from '../../support/editorSteps';
import type { renderApp } from '../../support/renderApp';

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await fireEventAsync.changeText(input, text);
}

export async function openSignIn() {
  await pressButton('Account');
  await pressButton('Sign in');
}

export async function requestCode(email: string) {
  await enterText('E-mail address', email);
  await pressButton('Send code');
}

export async function signIn(app: TestApp, email: string) {
  await requestCode(email);
  await screen.findByLabelText('6-digit code');
  await enterText('6-digit code', app.server.getSignInCode(email));
}

export async function submitName(name: string) {
  await enterText('Your name', name);
  await pressButton('Continue');
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
