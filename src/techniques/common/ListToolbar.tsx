import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui';

interface ListToolbarProps {
  summary: string;
  /** A sort or filter control. */
  children?: ReactNode;
}

export function ListToolbar({
  summary,
  children,
}: ListToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <AppText variant="caption" tone="textTertiary" style={styles.summary}>
        {summary}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingBottom: 10,
  },
  summary: { flexGrow: 1, flexShrink: 1, paddingStart: 4 },
});
