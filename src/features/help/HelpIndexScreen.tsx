import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Glyph,
  Screen,
  ScrollBody,
  SectionHeader,
  TopBar,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { sizes } from '../../theme';
import { TechniqueList } from '../picker/TechniqueList';
import { APP_TIPS } from './appTips';

export function HelpIndexScreen({
  navigation,
}: ScreenProps<'HelpIndex'>): ReactElement {
  return (
    <Screen>
      <TopBar title="Help" />
      <ScrollBody>
        <AppText tone="textSecondary" style={styles.introduction}>
          Each technique suits a different goal. Choose one to see its steps,
          tips and a worked example.
        </AppText>
        <TechniqueList
          onSelect={({ id }) =>
            navigation.navigate('HelpTopic', { techniqueId: id })
          }
        />
        <SectionHeader title="Good to know" />
        {APP_TIPS.map(({ icon, title, text }) => (
          <View key={title} style={styles.tip}>
            <View style={styles.tipIcon}>
              <Glyph icon={icon} size={22} />
            </View>
            <View style={styles.tipText}>
              <AppText weight="medium">{title}</AppText>
              <AppText variant="caption" tone="textTertiary">
                {text}
              </AppText>
            </View>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: 8, paddingHorizontal: sizes.pageMargin },
  tip: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: sizes.pageMargin,
  },
  tipIcon: { width: sizes.tile, alignItems: 'center' },
  tipText: { flex: 1, gap: 2 },
});
