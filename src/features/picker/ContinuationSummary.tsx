import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { getTechnique } from '../../techniques/registry';
import { sizes, useAccent } from '../../theme';
import type { ContinuationSource } from './continuationSource';

/** Shows the entries that the new file continues. */
export function ContinuationSummary({
  source: { file, excerpts },
}: {
  source: ContinuationSource;
}): ReactElement {
  const { accent } = getTechnique(file.technique);
  const { color } = useAccent(accent);
  return (
    <Card accent={accent} style={styles.card}>
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
      >
        {`From ${file.title}`}
      </AppText>
      {excerpts.length > 0 && (
        <AppText weight="medium" numberOfLines={3}>
          {excerpts.map(({ text }) => text).join(' · ')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginTop: 4,
    marginHorizontal: sizes.pageMargin,
    padding: 14,
  },
});
