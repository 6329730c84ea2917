import type { ReactElement } from 'react';
import { SectionedBody } from '../sectioned/SectionedBody';
import type { Section } from '../sectioned/types';
import { HATS } from './hats';
import { HatProgress, HatSymbol } from './HatSymbol';

export const HAT_SECTIONS: readonly Section[] = HATS.map(hat => ({
  ...hat,
  title: `${hat.name} · ${hat.viewpoint}`,
  renderSymbol: size => <HatSymbol hat={hat} size={size} />,
  renderProgress: noteCount => <HatProgress hat={hat} noteCount={noteCount} />,
}));

export function SixHatsBody(): ReactElement {
  return (
    <SectionedBody
      sections={HAT_SECTIONS}
      introduction="Wear one hat at a time. Start with the facts."
    />
  );
}
