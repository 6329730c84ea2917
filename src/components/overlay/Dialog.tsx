import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { createStyleHook, radii } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ModalLayer } from './ModalLayer';
import type { DialogOptions } from './overlayContext';
import { useFadeStyle } from './useFadeStyle';
import type { SlotContent } from './useOverlaySlot';

interface DialogProps {
  dialog: SlotContent<DialogOptions>;
  onClose: () => void;
}

export function Dialog({ dialog, onClose }: DialogProps): ReactElement {
  const styles = useStyles();
  const fadeStyle = useFadeStyle(dialog.isClosing);
  const { title, message, actions, cancelLabel = 'Cancel' } = dialog.options;
  return (
    <ModalLayer
      label={title}
      isClosing={dialog.isClosing}
      placement="center"
      onDismiss={onClose}
    >
      <Animated.View style={[styles.dialog, fadeStyle]}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText tone="textSecondary" style={styles.message}>
            {message}
          </AppText>
          {actions.map(action => (
            <Button
              key={action.label}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </ScrollView>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
  },
  content: { gap: 8, padding: 20 },
  message: { marginBottom: 12 },
}));
