import type { DeviceStore } from '../../standIns/deviceState';
import { settingsStore } from './settings';

const TEXT_FIELD_SELECTOR =
  'textarea:not([readonly]), input:not([readonly], [type=checkbox])';
const CONTROL_SELECTOR = 'button, [tabindex], .keyboard';

// Removing a focused field fires no event, so the focus is also polled.
const FOCUS_POLL_INTERVAL_MS = 100;

function hasFocusedTextField(): boolean {
  return document.activeElement?.matches(TEXT_FIELD_SELECTOR) ?? false;
}

/** On a phone, a tap on a control leaves the focus in the text field. */
function keepTextFieldFocus(event: MouseEvent): void {
  const target = event.target as Element;
  if (
    hasFocusedTextField() &&
    target.closest(CONTROL_SELECTOR) &&
    !target.matches(TEXT_FIELD_SELECTOR)
  ) {
    event.preventDefault();
  }
}

/** Shows the simulated keyboard while a text field has the focus. */
export function simulateKeyboardFocus(device: DeviceStore): void {
  function updateVisibility(): void {
    const isKeyboardVisible =
      settingsStore.getState().isKeyboardSimulated && hasFocusedTextField();
    if (isKeyboardVisible !== device.getState().isKeyboardVisible) {
      device.setState({ isKeyboardVisible });
    }
  }

  document.addEventListener('mousedown', keepTextFieldFocus, true);
  document.addEventListener('focusin', updateVisibility);
  window.setInterval(updateVisibility, FOCUS_POLL_INTERVAL_MS);
}
