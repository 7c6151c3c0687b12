import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { List, Row } from '@/components/ui';
import { VirtualList } from '@/components/ui/VirtualList';
import { http, request } from '@/lib/http';
import { socket } from '@/lib/socket';
import { cache, storage } from '@/lib/storage';
import { tokenStore } from '@/lib/token';
import { store } from '@/store';
import { api, paged } from '@/store/api';
import { followServer } from '@/store/connection';
import { selectUser } from '@/store/session';
import { lena, page, refusal, renderScreen } from './render';

const { useNamesInfiniteQuery } = api.injectEndpoints({ endpoints: (build) => ({ names: paged(build, 'GET /me/devices', ['devices']) }) });

function Names() {
  return <List query={useNamesInfiniteQuery()} keyOf={({ name }) => name} renderItem={({ name }) => <Row label={name} />} />;
}

const named = (...names) => page(names.map((name) => ({ name })));
const announceChange = () => act(async () => void socket.emit('data:changed', { topics: ['devices'] }));

beforeAll(() => store.dispatch(followServer()));

test('a list follows its cursor, and is read again when the server says that its topic changed', async () => {
  let last = 'second';
  const replies = { 'GET /me/devices': ({ query }) => (query.cursor === 'more' ? named(last) : { ...named('first'), nextCursor: 'more' }) };
  await renderScreen(<Names />, { replies });
  await screen.findByText('first');
  fireEvent(screen.UNSAFE_getByType(VirtualList), 'endReached');
  await screen.findByText('second');

  last = 'renamed';
  await announceChange();
  await screen.findByText('renamed');
});

test('a list that went stale off screen still shows its last copy offline, but not once it is refused', async () => {
  const replies = { 'GET /me/devices': named('first') };
  await renderScreen(<Names />, { replies });
  await screen.findByText('first');
  screen.rerender(<></>);
  await announceChange();

  delete replies['GET /me/devices'];
  screen.rerender(<Names />);
  await screen.findByText('first');

  replies['GET /me/devices'] = refusal(404, 'not_found');
  await announceChange();
  await screen.findByText('Nothing here');
  expect(screen.queryByText('first')).toBeNull();
});

test('a revoked token signs out and clears the caches, but leaves what waits to be sent', async () => {
  await storage.write('outbox', ['A']);
  await cache.write(lena.id, 'copy', 1);
  await renderScreen(<Names />, { replies: { 'GET /me/devices': refusal(401, 'unauthorized') } });

  await waitFor(async () => expect(await tokenStore.read()).toBeNull());
  expect(selectUser(store.getState())).toBeNull();
  expect(await storage.keys()).toEqual(['outbox']);
});

test('the sign-in page of a Wi-Fi passes neither for an answer nor for a refusal', async () => {
  await renderScreen(<></>);
  const portal = { data: '<html></html>', headers: { 'content-type': 'text/html' } };

  http.defaults.adapter = async (config) => ({ ...portal, status: 200, config });
  await expect(request('GET /me')).rejects.toMatchObject({ status: 0 });
  http.defaults.adapter = (config) => Promise.reject({ isAxiosError: true, config, response: { ...portal, status: 401 } });
  await expect(request('GET /me')).rejects.toMatchObject({ status: 0 });
  expect(selectUser(store.getState())).toEqual(lena);
});

test('caches make way when the disk is full', async () => {
  await cache.write(lena.id, 'copy', 1);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await storage.write('outbox', ['A']);
  expect(await storage.keys()).toEqual(['outbox']);
});
