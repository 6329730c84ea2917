import { fireEvent, screen } from '@testing-library/react-native';

export async function toggleCheckbox(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}
