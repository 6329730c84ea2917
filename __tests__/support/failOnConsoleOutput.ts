import { format } from 'node:util';

// react-native-draggable-flatlist causes both in a debug build on a phone too.
const KNOWN_LIBRARY_WARNINGS = [
  /^InteractionManager has been deprecated/,
  /^\[Reanimated\] Dependencies should only be used/,
];

/**
 * Fails each test that calls console.error or console.warn. A test that expects
 * a call replaces the method with jest.spyOn().
 */
export function failOnConsoleOutput() {
  const unexpectedCalls: Error[] = [];

  for (const method of ['error', 'warn'] as const) {
    console[method] = (...args: unknown[]) => {
      const message = format(...args);
      if (!KNOWN_LIBRARY_WARNINGS.some(pattern => pattern.test(message))) {
        // Throwing here would reach the app's own error handling instead.
        unexpectedCalls.push(new Error(`console.${method}: ${message}`));
      }
    };
  }

  afterEach(() => {
    const [firstCall] = unexpectedCalls.splice(0);
    if (firstCall) {
      throw firstCall;
    }
  });
}
