import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import {
  useFormField,
  type FormField,
} from '../../components/forms/useFormField';
import { createRefusal, SUCCESS, type Result } from '../../domain/result';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { ScreenProps } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { CODE_LENGTH } from '../signIn/codeInput';
import { selectActiveUser } from '../signIn/session';

/**
 * A submitted code is stored as `pendingJoinCode`, so that it survives sign-in
 * and a restart. It is cleared when the server answers or the user leaves.
 */
export function useJoinForm({
  navigation,
  route,
}: ScreenProps<'Join'>): FormField {
  const { store, actions } = useAppStore();
  const submittedParamsRef = useRef<typeof route.params>(undefined);
  const isAwaitingSignInRef = useRef(false);

  async function joinFile(code: string): Promise<Result<unknown>> {
    const result = await actions.joinFile(code);
    if (result.ok && navigation.isFocused()) {
      navigation.replace('Editor', { fileId: result.value });
    }
    if (!result.ok && ['codeNotFound', 'guestLimit'].includes(result.reason)) {
      actions.setPreferences({ pendingJoinCode: null });
    }
    return result;
  }

  const field = useFormField(route.params?.code ?? '', async code => {
    if (code.length < CODE_LENGTH) {
      return createRefusal('invalidInput', 'Enter all 6 characters.');
    }
    actions.setPreferences({ pendingJoinCode: code });
    const user = selectActiveUser(store.getState());
    // A user without a name is asked for it once, and may decline.
    if (user && (user.displayName !== '' || isAwaitingSignInRef.current)) {
      return joinFile(code);
    }
    isAwaitingSignInRef.current = true;
    navigation.navigate('SignIn', { purpose: 'join' });
    return SUCCESS;
  });

  const resumeJoin = useLatestCallback((params: typeof route.params) => {
    const state = store.getState();
    const { pendingJoinCode } = state.preferences;
    if (params?.code && params !== submittedParamsRef.current) {
      submittedParamsRef.current = params;
      field.submit(params.code);
    } else if (pendingJoinCode && selectActiveUser(state)) {
      field.submit(pendingJoinCode);
    }
  });
  useFocusEffect(
    useCallback(() => resumeJoin(route.params), [resumeJoin, route.params]),
  );

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        actions.setPreferences({ pendingJoinCode: null }),
      ),
    [actions, navigation],
  );

  return field;
}
