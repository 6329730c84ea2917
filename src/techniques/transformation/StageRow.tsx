import { memo, type ReactElement } from 'react';
import { Card } from '../../components/ui';
import { useEntry } from '../common/editorContext';
import { NumberedEntry } from '../common/NumberedEntry';
import { Connector } from './Connector';

interface StageRowProps {
  entryId: string;
  index: number;
}

export const StageRow = memo(function StageRowView({
  entryId,
  index,
}: StageRowProps): ReactElement | null {
  const stage = useEntry(entryId);
  if (!stage) {
    return null;
  }
  return (
    <>
      <Card role="group" aria-label={stage.text}>
        <NumberedEntry entry={stage} index={index} label="Stage" />
      </Card>
      <Connector />
    </>
  );
});
