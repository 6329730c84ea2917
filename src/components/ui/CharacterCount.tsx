import type { ReactElement } from 'react';
import { countCodePoints } from '../../domain/text';
import { AppText } from './AppText';

interface CharacterCountProps {
  text: string;
  limit: number;
}

export function CharacterCount({
  text,
  limit,
}: CharacterCountProps): ReactElement {
  const count = countCodePoints(text);
  return (
    <AppText variant="caption" tone={count > limit ? 'danger' : 'textTertiary'}>
      {`${count.toLocaleString('en-GB')}/${limit.toLocaleString('en-GB')}`}
    </AppText>
  );
}
