import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Separator } from '../../components/ui';
import { XIcon } from '../../components/ui/icons';

interface ComposerHeaderProps {
  symbol: ReactNode;
  title: string;
  /** A further button, before Close. */
  action?: ReactNode;
  onClose: () => void;
}

/** Says where the composer's text will go. */
export function ComposerHeader({
  symbol,
  title,
  action,
  onClose,
}: ComposerHeaderProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        {symbol}
        <AppText
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
        {action}
        <IconButton icon={XIcon} label="Close" size={18} onPress={onClose} />
      </View>
      <Separator />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    paddingEnd: 3,
  },
  title: { flex: 1, paddingStart: 12 },
});
