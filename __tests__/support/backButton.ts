import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** Installs Android's back button for each test of the block, and returns a function that presses it. */
export function setUpBackButton() {
  const listeners = new Set<BackListener>();
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_eventName, listener) => {
        listeners.add(listener as BackListener);
        return { remove: () => listeners.delete(listener as BackListener) };
      });
  });
  afterEach(() => jest.restoreAllMocks());

  // Android calls the newest listener first, and stops at one that returns true.
  return () =>
    act(async () => [...listeners].reverse().some(listener => listener()));
}
