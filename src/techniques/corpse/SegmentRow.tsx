import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, NumberBadge } from '../../components/ui';
import { useEditor, useEntry } from '../common/editorContext';
import { EntryCaption } from '../common/EntryCaption';
import { EntryText } from '../common/EntryText';
import { useAuthorIdentity } from './useAuthorIdentity';

interface SegmentRowProps {
  entryId: string;
  index: number;
}

export function SegmentRow({
  entryId,
  index,
}: SegmentRowProps): ReactElement | null {
  const { technique } = useEditor();
  const getAuthorIdentity = useAuthorIdentity();
  const segment = useEntry(entryId);
  if (!segment) {
    return null;
  }
  const accent = getAuthorIdentity(segment.authorId)?.accent;
  return (
    <Card style={styles.card}>
      <View style={styles.badge}>
        <NumberBadge value={index + 1} accent={accent ?? technique.accent} />
      </View>
      <View style={styles.content}>
        <EntryText entry={segment} label="Segment" style={styles.text} />
        <EntryCaption entry={segment} style={styles.caption} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 12,
    marginBottom: 8,
    paddingHorizontal: 14,
  },
  badge: { paddingTop: 12 },
  content: { flex: 1 },
  text: { paddingVertical: 14 },
  caption: { marginTop: -10, paddingBottom: 12 },
});
