import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
  /** For a parent that already has the page margin. */
  isFlush?: boolean;
  /** For a header with nothing above it to stand apart from. */
  isFirst?: boolean;
}

export function SectionHeader({
  title,
  detail,
  trailing,
  isFlush = false,
  isFirst = false,
}: SectionHeaderProps): ReactElement {
  return (
    <View
      style={[styles.header, isFlush && styles.flush, isFirst && styles.first]}
    >
      <AppText
        role="heading"
        variant="caption"
        weight="semibold"
        tone="textTertiary"
        style={styles.title}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" tone="textTertiary">
          {detail}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 6,
    paddingTop: 20,
    paddingBottom: 8,
    paddingHorizontal: sizes.pageMargin,
  },
  first: { paddingTop: 6 },
  flush: { paddingHorizontal: 4 },
  title: { flexGrow: 1, flexShrink: 1 },
});
