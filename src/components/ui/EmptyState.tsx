import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="textTertiary" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 40,
    paddingHorizontal: 24,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { marginTop: 12, gap: 8 },
});
