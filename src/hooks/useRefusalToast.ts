import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOverlay } from '../components/overlay';
import type { Result } from '../domain/result';

/** Returns a function that shows a toast if `result` is a refusal, and tells whether it succeeded. */
export function useRefusalToast(): <Value>(
  result: Result<Value>,
) => result is { ok: true; value: Value } {
  const { showToast, closeSheet } = useOverlay();
  const navigation = useNavigation();
  return useCallback(
    <Value>(result: Result<Value>): result is { ok: true; value: Value } => {
      if (!result.ok) {
        const makeRoom = {
          label: 'Make room',
          onPress: () => {
            closeSheet();
            navigation.navigate('MakeRoom');
          },
        };
        showToast({
          message: result.message,
          action: result.reason === 'fileLimit' ? makeRoom : undefined,
        });
      }
      return result.ok;
    },
    [closeSheet, navigation, showToast],
  );
}
