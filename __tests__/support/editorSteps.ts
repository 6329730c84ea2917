import { act, fireEvent, screen } from '@testing-library/react-native';
import type { SeedFile } from '../../dev/seeds/seedTypes';
import { renderApp } from './renderApp';

export async function openFile(title: string) {
  const rows = await screen.findAllByRole('button', {
    name: new RegExp(title),
  });
  fireEvent.press(rows[rows.length - 1]!);
  await screen.findByRole('button', { name: 'File menu' });
}

/** Launches the app with `file` and opens it. */
export async function renderEditor(file: SeedFile) {
  const app = await renderApp({ files: [file] });
  await openFile(file.title);
  return app;
}

export function pressButton(name: string | RegExp) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

export async function chooseFromFileMenu(label: string) {
  await pressButton('File menu');
  await pressButton(label);
}

export async function chooseFromEntryMenu(entryText: string, label: string) {
  fireEvent(screen.getByRole('button', { name: entryText }), 'longPress');
  await pressButton(label);
}

export function submitText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}
