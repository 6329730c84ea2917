import { fireEventAsync, screen } from '@testing-library/react-native';
import type { SeedFile } from '../../dev/seeds/seedTypes';
import { renderApp } from './renderApp';

// Each step uses fireEventAsync, whose act() scope also covers the database
// write and the sync that follow an event.

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(getButton(name));
}

export async function longPressButton(name: string) {
  await fireEventAsync(getButton(name), 'longPress');
}

export async function performAccessibilityAction(
  buttonName: string,
  actionName: string,
) {
  await fireEventAsync(getButton(buttonName), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function pressRadio(name: string) {
  await fireEventAsync.press(screen.getByRole('radio', { name }));
}

export async function toggleCheckbox(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}

export async function blurInput(label: string) {
  await fireEventAsync(screen.getByLabelText(label), 'blur');
}

export async function typeAndBlur(label: string, text: string) {
  await typeText(label, text);
  await blurInput(label);
}

export async function submitText(label: string, text: string) {
  await typeText(label, text);
  await fireEventAsync(screen.getByLabelText(label), 'submitEditing');
}

export async function openFile(title: string) {
  const rows = await screen.findAllByRole('button', {
    name: new RegExp(title),
  });
  await fireEventAsync.press(rows[rows.length - 1]!);
  await screen.findByRole('button', { name: 'File menu' });
}

/** Launches the app with `file` and opens it. */
export async function renderEditor(file: SeedFile) {
  const app = await renderApp({ files: [file] });
  await openFile(file.title);
  return app;
}

export async function chooseFromFileMenu(label: string) {
  await pressButton('File menu');
  await pressButton(label);
}

export async function chooseFromEntryMenu(entryText: string, label: string) {
  await longPressButton(entryText);
  await pressButton(label);
}
