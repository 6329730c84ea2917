import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Glyph, IconButton } from '../../components/ui';
import {
  ArrowsClockwiseIcon,
  LightningIcon,
  XIcon,
} from '../../components/ui/icons';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, useAccent } from '../../theme';
import { useEditor } from '../common/editorContext';

interface PromptCardProps {
  prompt: string;
  onNext: () => void;
  onDismiss: () => void;
}

export function PromptCard({
  prompt,
  onNext,
  onDismiss,
}: PromptCardProps): ReactElement {
  const { accent } = useEditor().technique;
  const { color } = useAccent(accent);
  useAnnouncement(prompt);
  return (
    <Card role="group" aria-label="Prompt" accent={accent} style={styles.card}>
      <Glyph icon={LightningIcon} weight="duotone" color={color} />
      <AppText weight="medium" maxFontSizeMultiplier={1.2} style={styles.text}>
        {prompt}
      </AppText>
      <IconButton
        icon={ArrowsClockwiseIcon}
        label="Another prompt"
        size={18}
        onPress={onNext}
      />
      <IconButton
        icon={XIcon}
        label="Hide the prompt"
        size={18}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    // Two lines of text, so that the buttons stay put from one prompt to the next.
    minHeight: 60,
    paddingStart: sizes.pageMargin,
    paddingEnd: 3,
  },
  text: { flex: 1, paddingVertical: 8, paddingStart: 10 },
});
