import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui';

export function JoinCodeText({ code }: { code: string }): ReactElement {
  return (
    <AppText
      selectable
      variant="title"
      aria-label={`Join code ${[...code].join(' ')}`}
      maxFontSizeMultiplier={1}
      style={styles.code}
    >
      {code}
    </AppText>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, lineHeight: 36, letterSpacing: 3 },
});
