import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import Home from '@/app/(app)/index';
import { renderScreen } from './render';

test('with no server, Home greets the player and leads on', async () => {
  await renderScreen(<Home />);
  expect(screen.getByRole('heading', { name: 'Lena' })).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Courts'));
  expect(router.push).toHaveBeenCalledWith('/courts');
});
