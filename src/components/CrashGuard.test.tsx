import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashGuard } from './CrashGuard';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

test('a screen that fails gives a readable page and a way back', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('No strings');
    return <Text>Mended</Text>;
  }
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  expect(screen.getByText('Error: No strings')).toBeTruthy();
  broken = false;
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(screen.getByText('Mended')).toBeTruthy();
  logged.mockRestore();
});
