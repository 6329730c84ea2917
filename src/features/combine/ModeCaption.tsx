import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui';
import { sizes } from '../../theme';

export function ModeCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" tone="textTertiary" style={styles.caption}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: 6, paddingHorizontal: sizes.pageMargin },
});
