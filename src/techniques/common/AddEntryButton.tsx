import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Glyph, Touchable } from '../../components/ui';
import { PencilSimpleIcon, PlusIcon } from '../../components/ui/icons';
import { useAppState } from '../../store/hooks';
import { selectDraft } from '../../store/selectors';
import { useEditor } from './editorContext';

interface AddEntryButtonProps {
  label: string;
  accessibilityLabel?: string;
  /** The composer's draft for this target, which the button previews. */
  draftKey: string;
  /** While the composer shows the draft, the button doesn't. */
  isComposerOpen: boolean;
  /** Disables the button and says why. */
  disabledReason?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The row that opens the composer for one section or part. */
export function AddEntryButton({
  label,
  accessibilityLabel = label,
  draftKey,
  isComposerOpen,
  disabledReason,
  onPress,
  style,
}: AddEntryButtonProps): ReactElement {
  const { fileId } = useEditor();
  const draftText = useAppState(state =>
    isComposerOpen ? '' : selectDraft(state, fileId, draftKey).trim(),
  );
  const hasDraft = draftText !== '';
  const draftPreview = hasDraft ? `Unsent: ${draftText}` : undefined;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={disabledReason ?? draftPreview}
      disabled={disabledReason !== undefined}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Glyph
        icon={hasDraft ? PencilSimpleIcon : PlusIcon}
        size={18}
        tone="textTertiary"
      />
      <View style={styles.texts}>
        <AppText tone="textTertiary" numberOfLines={hasDraft ? 1 : undefined}>
          {draftPreview ?? label}
        </AppText>
        {disabledReason !== undefined && (
          <AppText variant="caption" weight="medium" tone="textSecondary">
            {disabledReason}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 46,
    paddingVertical: 8,
    paddingHorizontal: 16,
  },
  texts: { flex: 1 },
});
