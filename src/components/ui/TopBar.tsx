import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { CaretLeftIcon, XIcon } from './icons';

interface TopBarProps {
  title?: string;
  /** Replaces the centred title. */
  children?: ReactNode;
  trailing?: ReactNode;
  dismissal?: 'back' | 'close';
  /** Defaults to going back one screen. */
  onDismiss?: () => void;
}

export function TopBar({
  title,
  children,
  trailing,
  dismissal = 'back',
  onDismiss,
}: TopBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={dismissal === 'back' ? CaretLeftIcon : XIcon}
        label={dismissal === 'back' ? 'Back' : 'Close'}
        tone="textPrimary"
        onPress={onDismiss ?? navigation.goBack}
      />
      <View style={styles.middle}>
        {title ? (
          <AppText
            role="heading"
            variant="bar"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </AppText>
        ) : (
          children
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: 4,
  },
  middle: { flex: 1 },
  title: { textAlign: 'center' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget,
  },
});
