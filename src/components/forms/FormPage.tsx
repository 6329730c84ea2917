import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ScrollBody } from '../ui';

interface FormPageProps {
  title: string;
  message: ReactNode;
  children: ReactNode;
}

/** The body of a screen that asks one question. */
export function FormPage({
  title,
  message,
  children,
}: FormPageProps): ReactElement {
  return (
    <ScrollBody hasMargin contentContainerStyle={styles.page}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText tone="textSecondary">{message}</AppText>
      </View>
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  page: { gap: 16, paddingTop: 8 },
  introduction: { gap: 8, marginBottom: 4 },
});
