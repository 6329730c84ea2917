import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../components/formatting';
import { useOverlay } from '../../components/overlay';
import { AppText, Button, ButtonRow, Card } from '../../components/ui';
import { ArrowCounterClockwiseIcon, CopyIcon } from '../../components/ui/icons';
import { truncateText } from '../../domain/text';
import type { RecoveredText } from '../../domain/types';
import { useCopyText } from '../../hooks/useCopyText';
import { useRefusalToast } from '../../hooks/useRefusalToast';
import { useSingleSuccess } from '../../hooks/useSingleSuccess';
import { useActions } from '../../store/hooks';
import { RECOVERY_EXPLANATIONS } from './noticeMessages';

const PREVIEW_LENGTH = 280;

interface RecoveredTextCardProps {
  recovered: RecoveredText;
  currentTime: number;
}

export function RecoveredTextCard({
  recovered,
  currentTime,
}: RecoveredTextCardProps): ReactElement {
  const actions = useActions();
  const navigation = useNavigation();
  const { openDialog, showToast } = useOverlay();
  const reportRefusal = useRefusalToast();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const previewText = truncateText(recovered.text, PREVIEW_LENGTH);

  const restoreText = useSingleSuccess(() => {
    const result = actions.restoreRecoveredText(recovered.id);
    if (reportRefusal(result)) {
      const fileId = result.value;
      showToast({
        message:
          fileId === recovered.fileId
            ? 'Added back to its file.'
            : 'We couldn’t add it to its file, so it’s in a new one.',
        action: {
          label: 'Open',
          onPress: () => navigation.navigate('Editor', { fileId }),
        },
      });
    }
    return result.ok;
  });

  function confirmDismissal(): void {
    openDialog({
      title: 'Dismiss this text?',
      message: 'This may be its only copy, and you can’t get it back.',
      actions: [
        {
          label: 'Dismiss for good',
          variant: 'danger',
          onPress: () => actions.dismissRecoveredText(recovered.id),
        },
      ],
    });
  }

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.origin}>
          <AppText
            variant="caption"
            weight="semibold"
            numberOfLines={1}
            style={styles.title}
          >
            {recovered.fileTitle || 'Unsaved text'}
          </AppText>
          <AppText variant="caption" tone="textTertiary">
            {formatRelativeTime(recovered.createdAt, currentTime)}
          </AppText>
        </View>
        <AppText variant="caption" tone="textTertiary">
          {RECOVERY_EXPLANATIONS[recovered.cause]}
        </AppText>
      </View>
      <AppText selectable variant="longText">
        {isExpanded ? recovered.text : previewText}
      </AppText>
      {previewText !== recovered.text && (
        <Button
          label={isExpanded ? 'Show less' : 'Show all'}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <ButtonRow>
        <Button
          label="Add back"
          icon={ArrowCounterClockwiseIcon}
          size="small"
          onPress={restoreText}
        />
        <Button
          label="Copy"
          icon={CopyIcon}
          variant="secondary"
          size="small"
          onPress={() => copyText(recovered.text)}
        />
        <Button
          label="Dismiss"
          variant="plain"
          size="small"
          onPress={confirmDismissal}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  origin: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
});
