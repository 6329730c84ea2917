import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui';
import { LIMITS } from '../../domain/limits';
import { createStyleHook } from '../../theme';

/** "7 of 10 files", with a meter of one segment a file. */
export function FileCounter({
  fileCount,
}: {
  fileCount: number;
}): ReactElement {
  const styles = useStyles();
  const isFull = fileCount >= LIMITS.fileCount;
  return (
    <View style={styles.counter}>
      <AppText variant="caption" tone={isFull ? 'warning' : 'textTertiary'}>
        {`${fileCount} of ${LIMITS.fileCount} files`}
      </AppText>
      <View aria-hidden style={styles.meter}>
        {Array.from({ length: LIMITS.fileCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < fileCount && styles.usedSegment,
              isFull && styles.fullSegment,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  counter: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  meter: { flexDirection: 'row', gap: 3 },
  segment: {
    width: 7,
    height: 7,
    backgroundColor: colors.outline,
    borderRadius: 2,
  },
  usedSegment: { backgroundColor: colors.textSecondary },
  fullSegment: { backgroundColor: colors.warning },
}));
