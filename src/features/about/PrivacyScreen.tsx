import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Glyph,
  Screen,
  ScrollBody,
  TopBar,
} from '../../components/ui';
import { PRIVACY_SECTIONS } from './privacySections';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Privacy" />
      <ScrollBody hasMargin contentContainerStyle={styles.page}>
        <AppText variant="longText">
          Sparkfold stores what it needs to keep and share your files. It has no
          adverts, no analytics and no tracking.
        </AppText>
        {PRIVACY_SECTIONS.map(({ title, icon, paragraphs }) => (
          <View key={title} style={styles.section}>
            <View style={styles.heading}>
              <Glyph icon={icon} tone="textPrimary" />
              <AppText role="heading" variant="bar" style={styles.title}>
                {title}
              </AppText>
            </View>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} tone="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: 28, paddingTop: 8 },
  section: { gap: 8 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
