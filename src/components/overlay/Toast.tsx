import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EXIT_DURATION_MS } from '../../animations/motion';
import { UNDO_WINDOW_MS } from '../../domain/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { contentColumn, createStyleHook, radii, sizes } from '../../theme';
import { AppText } from '../ui/AppText';
import { KeyboardSafeView } from '../ui/KeyboardSafeView';
import { Touchable } from '../ui/Touchable';
import type { ToastOptions } from './overlayContext';
import { useFadeStyle } from './useFadeStyle';
import type { SlotContent } from './useOverlaySlot';

interface ToastProps {
  toast: SlotContent<ToastOptions>;
  placement: 'top' | 'bottom';
  onClose: () => void;
}

// An Undo button must be gone by the time that the deletion becomes final.
const VISIBLE_DURATION_MS = UNDO_WINDOW_MS - EXIT_DURATION_MS;
const FOOTER_CLEARANCE = 72;

export function Toast({ toast, placement, onClose }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useFadeStyle(toast.isClosing);
  const { message, action } = toast.options;

  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onClose, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onClose]);

  const clearance = {
    paddingTop: insets.top + 8,
    paddingBottom: insets.bottom + FOOTER_CLEARANCE,
  };
  return (
    <KeyboardSafeView>
      <View
        pointerEvents="box-none"
        style={[styles.area, styles[placement], clearance]}
      >
        <Animated.View
          role="alert"
          pointerEvents={toast.isClosing || !action ? 'none' : 'auto'}
          style={[styles.toast, fadeStyle]}
        >
          <AppText tone="textInverse" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable
              onPress={() => {
                onClose();
                action.onPress();
              }}
              style={styles.action}
            >
              <AppText weight="semibold" tone="textInverse">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </Animated.View>
      </View>
    </KeyboardSafeView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  area: { ...contentColumn, flex: 1, paddingHorizontal: sizes.pageMargin },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  toast: {
    flexDirection: 'row',
    backgroundColor: colors.textPrimary,
    borderRadius: radii.control,
    boxShadow: '0 4px 16px rgba(0,0,0,0.2)',
  },
  message: { flex: 1, paddingVertical: 14, paddingHorizontal: 16 },
  action: { maxWidth: '45%', justifyContent: 'center', paddingHorizontal: 16 },
}));
