import NativeClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createStore } from 'zustand/vanilla';

import type {
  AppLifecycle,
  Clipboard,
  Connectivity,
  DeepLinks,
  Haptics,
  SoftKeyboard,
  SplashScreen,
  SystemAppearance,
} from '../device';

// By default NetInfo polls a third-party address. configure() also drops
// existing listeners, so it runs before any is added.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: listener =>
    // `isConnected` is null while unknown; a request then decides.
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // 'inactive' counts as background: iOS can terminate the app from the app
    // switcher with no further event, and unsaved text must be flushed first.
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

// KeyboardController.isVisible() stays true until the closing animation ends,
// so a listener added during it would never learn that the keyboard has closed.
const keyboardStore = createStore(() => ({ isVisible: false }));
KeyboardEvents.addListener('keyboardWillShow', () =>
  keyboardStore.setState({ isVisible: true }),
);
KeyboardEvents.addListener('keyboardWillHide', () =>
  keyboardStore.setState({ isVisible: false }),
);

export const softKeyboard: SoftKeyboard = {
  subscribe(listener) {
    listener(keyboardStore.getState().isVisible);
    return keyboardStore.subscribe(({ isVisible }) => listener(isVisible));
  },
};

export const deepLinks: DeepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

export const clipboard: Clipboard = {
  writeText: text => NativeClipboard.setString(text),
  readText: () => NativeClipboard.getString(),
};

export const haptics: Haptics = {
  playImpact: () => HapticFeedback.trigger('impactLight'),
  playNotification: () => HapticFeedback.trigger('notificationSuccess'),
};

export const systemAppearance: SystemAppearance = {
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
};

export const splashScreen: SplashScreen = {
  hide() {
    BootSplash.hide({ fade: true });
  },
};
