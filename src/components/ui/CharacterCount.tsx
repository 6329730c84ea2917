import type { ReactElement } from 'react';
import { countCodePoints, formatNumber } from '../../domain/text';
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
      {`${formatNumber(count)}/${formatNumber(limit)}`}
    </AppText>
  );
}
