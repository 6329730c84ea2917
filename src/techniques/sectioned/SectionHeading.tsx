import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { useAccent } from '../../theme';
import type { Section } from './types';

export const SectionHeading = memo(function SectionHeadingView({
  section,
}: {
  section: Section;
}): ReactElement {
  const { fill } = useAccent(section.accent);
  return (
    <Card
      hasBottomEdge={false}
      style={[styles.card, { backgroundColor: fill }]}
    >
      {section.renderSymbol(34)}
      <View style={styles.texts}>
        <AppText role="heading" weight="semibold">
          {section.title}
        </AppText>
        <AppText variant="caption" tone="textSecondary">
          {section.question}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderBottomWidth: 1,
  },
  texts: { flex: 1 },
});
