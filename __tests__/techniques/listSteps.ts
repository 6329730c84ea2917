import { fireEvent, screen } from '@testing-library/react-native';

export function getButton(name: string) {
  return screen.getByRole('button', { name });
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Types into a single-entry field, and leaves it. */
export function fillSlot(label: string, text: string) {
  typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
}
