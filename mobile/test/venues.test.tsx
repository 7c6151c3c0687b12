import { fireEvent, screen } from '@testing-library/react-native';
import * as location from 'expo-location';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import CourtsScreen from '@/app/(app)/courts';
import VenueScreen from '@/app/(app)/venue/[id]';
import { page, renderScreen } from './render';

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => ({ coords: { latitude: 48.208512, longitude: 16.372034 } }),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker', Circle: 'Circle' }));

const club = {
  id: 'c1',
  name: 'Test Club',
  lat: 48.2,
  lng: 16.4,
  address: null,
  courtCount: 2,
  indoor: true,
  bookingUrl: null,
  source: 'osm',
};
const replies = {
  'GET /venues': page([{ ...club, favorite: false, distanceKm: 2.26, nextFree: null }]),
  'GET /cities': page([{ id: 1, name: 'Graz', alias: null, country: 'AT', region: null, population: 0, lat: 47.07, lng: 15.45 }]),
};

test('Courts looks around the phone, with a map unless Android lacks its key', async () => {
  jest.mocked(location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
  const { calls } = await renderScreen(<CourtsScreen />, { replies });
  await screen.findByText('2.3 km · 2 courts · Indoor');
  expect(calls.at(-1).query).toMatchObject({ lat: 48.2085, lng: 16.372, radiusKm: 10 });
  const tab = screen.queryByRole('tab', { name: 'Map' });
  if (tab) fireEvent.press(tab);
  expect(screen.UNSAFE_queryAllByType('Marker')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

test('without location, a city takes its place', async () => {
  jest.mocked(location.requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });
  const { calls } = await renderScreen(<CourtsScreen />, { replies });
  fireEvent.press(await screen.findByText('Graz'));
  await screen.findByText('Test Club');
  expect(calls.at(-1).query).toMatchObject({ lat: 47.07, lng: 15.45 });
});

test.each([
  [14, 0],
  [16, 1],
])('slots fetched %i minutes ago carry %i warnings', async (minutes, warnings) => {
  const at = (offset) => new Date(Date.now() + offset * 60_000).toISOString();
  const slots = [{ courtLabel: '1', start: at(60), end: at(120), status: 'free', fetchedAt: at(-minutes) }];
  await renderScreen(<VenueScreen />, {
    params: { id: 'c1' },
    replies: { 'GET /venues/:id': { ...club, timeZone: 'Europe/Vienna', slots } },
  });
  await screen.findByText('Court 1');
  expect(screen.queryAllByText('may be outdated')).toHaveLength(warnings);
  fireEvent.press(screen.getByRole('button', { name: 'Use for match' }));
  expect(router.push).toHaveBeenCalledWith({ pathname: '/match/new', params: { venueId: 'c1', venueName: 'Test Club' } });
});
