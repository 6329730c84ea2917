import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../support/editorSteps';
import type { renderApp } from '../../support/renderApp';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

async function waitAndTypeText(label: string, text: string) {
  await screen.findByLabelText(label);
  await typeText(label, text);
}

export async function openSignIn() {
  await pressButton('Account');
  await pressButton('Sign in');
}

export async function requestCode(email: string) {
  await waitAndTypeText('E-mail address', email);
  await pressButton('Send code');
}

export async function signIn(app: TestApp, email: string) {
  await requestCode(email);
  await screen.findByLabelText('6-digit code');
  await waitAndTypeText('6-digit code', app.server.getSignInCode(email));
}

export async function submitName(name: string) {
  await waitAndTypeText('Your name', name);
  await pressButton('Continue');
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
