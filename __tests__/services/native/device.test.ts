import type { Services } from '../../../src/services/services';
import {
  createEventEmitterMethods,
  emitNativeEvent,
  loadAdapter,
} from './loadAdapter';

jest.unmock('react-native-keyboard-controller');
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

const JOIN_URL = 'sparkfold://join/ABC234';

function loadDeviceAdapter() {
  let clipboardText = '';
  const fakeModules = {
    Appearance: {
      ...createEventEmitterMethods(),
      getColorScheme: () => 'light',
      setColorScheme: jest.fn(),
    },
    AppState: {
      ...createEventEmitterMethods(),
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState: jest.fn(),
    },
    KeyboardController: {
      ...createEventEmitterMethods(),
      getConstants: () => ({}),
    },
    LinkingManager: {
      ...createEventEmitterMethods(),
      getInitialURL: async () => JOIN_URL,
    },
    RNBootSplash: { hide: jest.fn(async () => true) },
    RNCClipboard: {
      ...createEventEmitterMethods(),
      getString: async () => clipboardText,
      setString: (text: string) => (clipboardText = text),
    },
    RNCNetInfo: {
      ...createEventEmitterMethods(),
      configure: jest.fn(),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNHapticFeedback: { trigger: jest.fn() },
  };
  return { ...loadAdapter<Services>('device', fakeModules), fakeModules };
}

afterEach(() => jest.restoreAllMocks());

describe('connectivity', () => {
  test('reports the current state after subscribing', async () => {
    const { connectivity } = loadDeviceAdapter();

    const isConnected = await new Promise(connectivity.subscribe);

    expect(isConnected).toBe(true);
  });

  test.each([
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    loadDeviceAdapter().connectivity.subscribe(listener);

    emitNativeEvent('netInfo.networkStatusDidChange', { isConnected });

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  test('sends no reachability request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(null);
    const { connectivity } = loadDeviceAdapter();

    await new Promise(connectivity.subscribe);

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('appLifecycle', () => {
  test.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ])('reports the state "%s" as isForeground %s', (state, expected) => {
    const listener = jest.fn();
    loadDeviceAdapter().appLifecycle.subscribe(listener);

    emitNativeEvent('appStateDidChange', { app_state: state });

    expect(listener.mock.calls).toEqual([[expected]]);
  });
});

describe('softKeyboard', () => {
  test.each([
    [[], false],
    [['keyboardWillShow'], true],
    [['keyboardWillShow', 'keyboardWillHide'], false],
  ])('after %j, reports %s on subscribing', (eventNames, expected) => {
    const { softKeyboard } = loadDeviceAdapter();
    eventNames.forEach(name =>
      emitNativeEvent(`KeyboardController::${name}`, {}),
    );
    const listener = jest.fn();

    softKeyboard.subscribe(listener);

    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test('reports each change as its animation starts', () => {
    const listener = jest.fn();
    loadDeviceAdapter().softKeyboard.subscribe(listener);
    listener.mockClear();

    emitNativeEvent('KeyboardController::keyboardWillShow', {});
    emitNativeEvent('KeyboardController::keyboardWillHide', {});

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('deepLinks', () => {
  test('returns the URL that launched the app', async () => {
    expect(await loadDeviceAdapter().deepLinks.getInitialUrl()).toBe(JOIN_URL);
  });

  test('reports a URL that opens while the app runs', () => {
    const listener = jest.fn();
    loadDeviceAdapter().deepLinks.subscribe(listener);

    emitNativeEvent('url', { url: JOIN_URL });

    expect(listener.mock.calls).toEqual([[JOIN_URL]]);
  });
});

test.each([
  ['appLifecycle', 'appStateDidChange'],
  ['softKeyboard', 'KeyboardController::keyboardWillShow'],
  ['softKeyboard', 'KeyboardController::keyboardWillHide'],
  ['deepLinks', 'url'],
  ['connectivity', 'netInfo.networkStatusDidChange'],
] as const)('%s ignores %s after unsubscribing', (serviceName, eventName) => {
  const listener = jest.fn();
  const unsubscribe = loadDeviceAdapter()[serviceName].subscribe(listener);
  listener.mockClear();

  unsubscribe();
  emitNativeEvent(eventName, {});

  expect(listener).not.toHaveBeenCalled();
});

describe('clipboard', () => {
  test('reads the text that it wrote', async () => {
    const { clipboard } = loadDeviceAdapter();

    clipboard.writeText('ABC234');

    expect(await clipboard.readText()).toBe('ABC234');
  });
});

describe('haptics', () => {
  test.each([
    ['playImpact', 'impactLight'],
    ['playNotification', 'notificationSuccess'],
  ] as const)('%s triggers %s under the system settings', (method, type) => {
    const { haptics, fakeModules } = loadDeviceAdapter();

    haptics[method]();

    expect(fakeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith(
      type,
      expect.objectContaining({ ignoreAndroidSystemSettings: false }),
    );
  });
});

describe('systemAppearance', () => {
  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ] as const)('passes %s as %s', (appearance, expectedScheme) => {
    const { systemAppearance, fakeModules } = loadDeviceAdapter();

    systemAppearance.setAppearance(appearance);

    expect(fakeModules.Appearance.setColorScheme).toHaveBeenCalledWith(
      expectedScheme,
    );
  });
});

describe('splashScreen', () => {
  test('hides with a fade', () => {
    const { splashScreen, fakeModules } = loadDeviceAdapter();

    splashScreen.hide();

    expect(fakeModules.RNBootSplash.hide).toHaveBeenCalledWith(true);
  });
});
