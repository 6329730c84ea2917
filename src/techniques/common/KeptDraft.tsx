import type { ReactElement } from 'react';
import { Banner, ScreenFooter } from '../../components/ui';
import { truncateText } from '../../domain/text';
import { useCopyText } from '../../hooks/useCopyText';

const PREVIEW_LENGTH = 120;

/** Stands in for the composer of someone who has lost the right to write. */
export function KeptDraft({ text }: { text: string }): ReactElement | null {
  const copyText = useCopyText();
  if (text === '') {
    return null;
  }
  return (
    <ScreenFooter>
      <Banner
        title="Your unsent text is kept"
        message={truncateText(text, PREVIEW_LENGTH)}
        action={{ label: 'Copy', onPress: () => copyText(text) }}
      />
    </ScreenFooter>
  );
}
