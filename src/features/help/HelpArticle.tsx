import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Glyph,
  IconTile,
  NumberBadge,
  SectionHeader,
  Separator,
} from '../../components/ui';
import {
  CheckIcon,
  ClockIcon,
  UserIcon,
  UsersIcon,
  type Icon,
} from '../../components/ui/icons';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import type { Technique } from '../../techniques/types';
import { sizes, useAccent } from '../../theme';

export function HelpArticle({
  technique: { id, name, icon, accent, help },
}: {
  technique: Technique;
}): ReactElement {
  const { color } = useAccent(accent);
  return (
    <>
      <View style={styles.introduction}>
        <IconTile icon={icon} accent={accent} size={56} />
        <AppText role="heading" variant="title" style={styles.name}>
          {name}
        </AppText>
        <AppText tone="textSecondary">{help.description}</AppText>
        <View style={styles.facts}>
          <Fact icon={ClockIcon} text={help.duration} />
          <Fact
            icon={TECHNIQUE_RULES[id].canCollaborate ? UsersIcon : UserIcon}
            text={help.participants}
          />
        </View>
      </View>

      <SectionHeader title="Steps" />
      {help.steps.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <Separator />}
          <View style={styles.step}>
            <NumberBadge value={index + 1} accent={accent} />
            <AppText style={styles.itemText}>{step}</AppText>
          </View>
        </Fragment>
      ))}

      <SectionHeader title="Tips" />
      {help.tips.map(tip => (
        <View key={tip} style={styles.tip}>
          <View style={styles.tipIcon}>
            <Glyph icon={CheckIcon} size={16} weight="bold" color={color} />
          </View>
          <AppText tone="textSecondary" style={styles.itemText}>
            {tip}
          </AppText>
        </View>
      ))}

      <SectionHeader title="Example" />
      <Card accent={accent} style={styles.example}>
        <AppText variant="bar">{help.example.problem}</AppText>
        {help.example.lines.map(({ label, text }, index) => (
          <View key={index}>
            <AppText variant="caption" weight="semibold" color={color}>
              {label}
            </AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

function Fact({ icon, text }: { icon: Icon; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Glyph icon={icon} size={16} tone="textTertiary" />
      <AppText variant="caption" tone="textTertiary" style={styles.factText}>
        {text}
      </AppText>
    </View>
  );
}

const itemRow = {
  flexDirection: 'row',
  alignItems: 'flex-start',
  gap: 12,
  paddingHorizontal: sizes.pageMargin,
} as const;

const styles = StyleSheet.create({
  introduction: { gap: 8, paddingTop: 4, paddingHorizontal: sizes.pageMargin },
  name: { marginTop: 4 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  factText: { flexShrink: 1 },
  step: { ...itemRow, paddingVertical: 10 },
  tip: { ...itemRow, paddingVertical: 5 },
  tipIcon: { padding: 5 },
  itemText: { flex: 1, paddingTop: 2 },
  example: {
    gap: 12,
    marginBottom: 8,
    marginHorizontal: sizes.pageMargin,
    padding: 16,
  },
});
