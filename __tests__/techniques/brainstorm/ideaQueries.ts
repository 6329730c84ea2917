import { screen, within } from '@testing-library/react-native';
import type { SeedFile } from '../../../dev/seeds/seedTypes';

export function createBrainstorm(entries: SeedFile['entries'] = []): SeedFile {
  return { technique: 'brainstorm', title: 'Café names', entries };
}

export function listIdeas() {
  return screen
    .queryAllByLabelText(/^Score for /)
    .map(rating => rating.props['aria-label'].replace('Score for ', ''));
}

export function getStar(ideaText: string, starLabel: string) {
  const rating = screen.getByLabelText(`Score for ${ideaText}`);
  return within(rating).getByRole('radio', { name: starLabel });
}
