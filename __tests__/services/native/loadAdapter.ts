import type { NativeModulesStatic } from 'react-native';

/**
 * Loads a fresh copy of an adapter, with its library's real JavaScript, over
 * fake native modules. `fileName` is relative to src/services/native.
 */
export function loadAdapter<Exports extends object>(
  fileName: string,
  fakeModules: NativeModulesStatic,
): Exports {
  jest.resetModules();
  Object.assign(getReactNative().NativeModules, fakeModules);
  return jest.requireActual<Exports>(
    `../../../src/services/native/${fileName}`,
  );
}

/** Delivers an event to JavaScript as a native module does. */
export function emitNativeEvent(eventName: string, payload: object): void {
  getReactNative().DeviceEventEmitter.emit(eventName, payload);
}

/** Returns the methods that NativeEventEmitter requires of a module. */
export function createEventEmitterMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}

// A top-level import would keep the copy from before jest.resetModules().
function getReactNative(): typeof import('react-native') {
  return jest.requireActual('react-native');
}
