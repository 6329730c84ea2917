import { fireEventAsync, screen } from '@testing-library/react-native';

export async function toggleCheckbox(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('checkbox', { name }));
}
