import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import Rackets from '@/app/(app)/rackets';
import TournamentScreen from '@/app/(app)/tournament/[id]';
import { lena, page, refusal, renderScreen } from './render';

const cup = {
  id: 'cup',
  name: 'Test Cup',
  category: 'Mixed',
  venue: 'Testhalle',
  startDate: '2099-06-21',
  registrationDeadline: '2099-06-19T10:00:00.000Z',
  entries: 'open',
  fee: 30,
  url: 'https://example.org/cup',
  source: 'csv',
  registration: null,
};

test('the catalogue offers a comparison once a racket is picked', async () => {
  const racket = { id: 'one', brand: 'Test', model: 'One', year: 2026, weightG: 360, shape: 'round', balance: 'low', hardness: 4 };
  await renderScreen(<Rackets />, { replies: { 'GET /rackets': page([racket]) } });
  fireEvent.press(await screen.findByLabelText('Compare Test One'));
  expect(screen.getByText('Pick one more')).toBeTruthy();
});

test('a refused entry says why and does not open the federation’s page', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const replies = { 'GET /tournaments/:id': cup, 'PUT /tournaments/:id/registration': refusal(409, 'registration_closed') };
  await renderScreen(<TournamentScreen />, { params: { id: 'cup' }, replies });
  fireEvent.press(await screen.findByText('Register'));
  fireEvent.press(screen.getByText('Continue'));
  await waitFor(() => expect(screen.getByText('Registration for this tournament has closed.')).toBeTruthy());
  expect(open).not.toHaveBeenCalled();
});

test('a tournament’s link explains itself outside Austria', async () => {
  await renderScreen(<TournamentScreen />, { params: { id: 'cup' }, user: { ...lena, country: 'DE' } });
  expect(screen.getByText('For players in Austria')).toBeTruthy();
});
