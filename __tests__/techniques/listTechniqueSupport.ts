import { screen } from '@testing-library/react-native';
import type { SeedFile } from '../../dev/seeds/seedTypes';
import { buildEntry } from '../../src/domain/entries';
import type { NewEntry, TechniqueId } from '../../src/domain/types';
import type { Excerpt, FileContent } from '../../src/techniques/types';
import { renderApp } from '../support/renderApp';

/** Each entry's id is its text, so that `parentId` can name its parent. */
export function createFileContent(
  technique: TechniqueId,
  inputs: NewEntry[],
): FileContent {
  const fileId = 'file';
  return {
    file: {
      id: fileId,
      technique,
      title: 'Title',
      problem: '',
      body: '',
      projectId: null,
      ownerId: null,
      role: 'owner',
      collaborative: false,
      joinCode: null,
      members: [],
      createdAt: 0,
      updatedAt: 0,
      deletedAt: null,
      revision: null,
      contentRevision: 0,
    },
    entries: inputs.map((input, order) => ({
      ...buildEntry(input, { fileId, authorId: null, order, createdAt: 0 }),
      id: input.text,
    })),
  };
}

export function formatExcerpts(excerpts: Excerpt[]) {
  return excerpts.map(({ context, text }) =>
    context ? `${context}: ${text}` : text,
  );
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

type App = Awaited<ReturnType<typeof renderApp>>;

export async function openFile(app: App, title: string) {
  await app.userEvent.press(
    getButton(new RegExp(`^${title.replace('?', '\\?')}`)),
  );
}

/** Launches the app with `file`, and opens its editor. */
export async function renderEditor(file: SeedFile) {
  const app = await renderApp({ files: [file] });
  await openFile(app, file.title);
  return app;
}

/** Types into a composer and presses Enter. */
export function submitText(app: App, placeholder: string, text: string) {
  return app.userEvent.type(screen.getByPlaceholderText(placeholder), text, {
    submitEditing: true,
  });
}
