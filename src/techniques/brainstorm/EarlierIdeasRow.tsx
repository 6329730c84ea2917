import type { ReactElement } from 'react';
import { formatCount } from '../../components/formatting';
import { Button, Card, Separator } from '../../components/ui';

interface EarlierIdeasRowProps {
  hiddenCount: number;
  onPress: () => void;
}

/** The first row of a collapsed compact list. */
export function EarlierIdeasRow({
  hiddenCount,
  onPress,
}: EarlierIdeasRowProps): ReactElement {
  return (
    <Card hasBottomEdge={false}>
      <Button
        variant="plain"
        label={`Show ${formatCount(hiddenCount, 'earlier idea')}`}
        onPress={onPress}
      />
      <Separator />
    </Card>
  );
}
