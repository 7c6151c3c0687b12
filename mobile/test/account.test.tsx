import { fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { router } from 'expo-router';
import Devices from '@/app/(app)/settings/devices';
import SignIn from '@/app/sign-in';
import { serverUrl } from '@/lib/server';
import { tokenStore } from '@/lib/token';
import { lena, page, refusal, renderScreen } from './render';

const config = { 'GET /config': { publicUrl: 'http://localhost:3000', reach: 'machine', codeDelivery: 'terminal', demo: false } };
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a first sign-in asks for e-mail, code and username, and then follows the link that was opened', async () => {
  const newcomer = { ...lena, username: null, country: null };
  const replies = {
    ...config,
    'POST /auth/code': { requestId: 'request' },
    'POST /auth/verify': { token: 'fresh-token', user: newcomer },
    'PATCH /me': newcomer,
    'PUT /me/username': ({ body }) => (body.username === 'lena' ? refusal(409, 'username_taken') : lena),
  };
  const { calls } = await renderScreen(<SignIn />, { user: null, replies, params: { next: '/join/abc' } });

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'lena@');
  press('Send code');
  await screen.findByText('Enter an address like you@example.com.');
  fireEvent.changeText(screen.getByLabelText('E-mail'), ' lena@example.com ');
  press('Send code');

  fireEvent.changeText(await screen.findByLabelText('Code'), '1234 5678');
  expect(screen.getByText(/Look in the terminal/)).toBeOnTheScreen();
  press('Sign in');

  fireEvent.changeText(await screen.findByLabelText('Username'), 'lena');
  press('Let’s play');
  await screen.findByText('That username is taken. Try another.');
  fireEvent.changeText(screen.getByLabelText('Username'), 'lena_b');
  press('Let’s play');

  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/join/abc'));
  expect(calls.findLast(({ key }) => key === 'PATCH /me').body).toEqual({ country: 'AT', displayName: 'lena_b' });
  expect(await tokenStore.read()).toBe('fresh-token');
});

test('sign-in never leads on to another site', async () => {
  await renderScreen(<SignIn />, { params: { next: '//example.com' } });
  expect(router.replace).toHaveBeenCalledWith('/');
});

test('a phone is given its server by address, and over plain HTTP says that passkeys need HTTPS', async () => {
  await renderScreen(<SignIn />, { user: null, replies: { ...config, 'GET /health': { status: 'ok' } } });
  press(/Server/);
  fireEvent.changeText(screen.getByLabelText('Server address'), '192.168.1.20:3000/');
  press('Save');
  await screen.findByText('http://192.168.1.20:3000');
  expect(serverUrl('/api')).toBe('http://192.168.1.20:3000/api');

  press('Sign in with a passkey');
  await screen.findByText(/Passkeys need HTTPS/);
});

test('a watch is signed out from Devices after a question', async () => {
  const seen = { createdAt: lena.createdAt, lastSeenAt: lena.createdAt };
  const devices = [
    { id: 'phone', name: 'iPhone 17', kind: 'phone', current: true, ...seen },
    { id: 'watch', name: 'Apple Watch', kind: 'watch', current: false, ...seen },
  ];
  const replies = {
    'GET /me/devices': () => page([...devices]),
    'GET /me/passkeys': page([]),
    'DELETE /me/devices/:id': () => void devices.pop(),
  };
  const { calls } = await renderScreen(<Devices />, { replies });

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out: Apple Watch' }));
  fireEvent.press(screen.getByLabelText('Sign out'));
  await waitForElementToBeRemoved(() => screen.queryByText('Apple Watch'));
  expect(calls.map(({ url }) => url)).toContain('/api/me/devices/watch');
  expect(screen.getByText('This device')).toBeOnTheScreen();
});
