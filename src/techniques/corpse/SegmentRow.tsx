import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui';
import { useEntry } from '../common/editorContext';
import { NumberedEntry } from '../common/NumberedEntry';
import { useAuthorIdentity } from './useAuthorIdentity';

interface SegmentRowProps {
  entryId: string;
  index: number;
}

export function SegmentRow({
  entryId,
  index,
}: SegmentRowProps): ReactElement | null {
  const getAuthorIdentity = useAuthorIdentity();
  const segment = useEntry(entryId);
  if (!segment) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <NumberedEntry
        entry={segment}
        index={index}
        label="Segment"
        accent={getAuthorIdentity(segment.authorId)?.accent}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: 8 } });
