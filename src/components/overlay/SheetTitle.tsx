import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { AppText } from '../ui/AppText';

interface SheetTitleProps {
  title: string;
  message?: string;
}

export function SheetTitle({ title, message }: SheetTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {title}
      </AppText>
      {message ? <AppText tone="textTertiary">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingBottom: 12, paddingHorizontal: sizes.pageMargin },
});
