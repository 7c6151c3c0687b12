import { notificationPayload } from '@padel/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { PlayerPicker } from '@/components/friends/PlayerPicker';
import { Scanner } from '@/components/friends/Scanner';
import { describeNotification } from '@/components/notifications/describe';
import { PushPermission } from '@/components/notifications/PushPermission';
import { readCode } from '@/lib/codes';
import { checkPushPermission, deliverPush, pushChannel } from '@/lib/push';
import { page, renderScreen } from './render';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', Camera: { requestCameraPermissionsAsync: jest.fn() } }));

const ORIGIN = 'http://localhost:3000';
const record = { played: 0, wonWith: 0, lostWith: 0, wonAgainst: 0, lostAgainst: 0 };
const friend = (id, displayName) => ({
  id,
  displayName,
  username: id,
  avatarUrl: null,
  level: 2.8,
  levelMatches: 4,
  deleted: false,
  record,
});

test.each([
  [`${ORIGIN}/add/abc-DEF_123`, { kind: 'add', code: 'abc-DEF_123' }],
  [` ${ORIGIN}/seat/abcdef/?from=chat`, { kind: 'seat', code: 'abcdef' }],
  [`${ORIGIN}/join/abcdef`, { kind: 'join', code: 'abcdef' }],
  [`${ORIGIN}/live/abcdef`, { kind: 'live', code: 'abcdef' }],
  ['https://other.example/add/abcdef', null],
  [`${ORIGIN}.other.example/add/abcdef`, null],
  [`${ORIGIN}/add/../settings`, null],
  ['WIFI:S:Club;;', null],
])('the scanner reads %s as %j', (text, code) => expect(readCode(text, [ORIGIN, undefined])).toEqual(code));

test('the scanner acts once on a code that it sees many times', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  await renderScreen(<Scanner />);
  await screen.findByLabelText('Camera view');
  const { onBarcodeScanned } = screen.UNSAFE_getByType('CameraView').props;
  act(() => [1, 2, 3].forEach(() => onBarcodeScanned({ data: `${ORIGIN}/seat/abcdef` })));
  expect(jest.mocked(router.replace).mock.calls).toEqual([['/seat/abcdef']]);
});

test('a denied camera says so and leads to the settings', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await renderScreen(<Scanner />);
  expect(await screen.findByText('The camera is off')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
});

test('the picker offers friends who have no seat yet, whatever the accents, or a guest', async () => {
  const onPick = jest.fn();
  const replies = { 'GET /friends': page([friend('max', 'Max König'), friend('ana', 'Ana Konrad')]) };
  await renderScreen(<PlayerPicker visible taken={['ana']} onPick={onPick} onClose={() => {}} />, { replies });
  fireEvent.changeText(screen.getByLabelText('Friend or guest name'), 'Kon');
  fireEvent.press(await screen.findByText('Max König'));
  expect(screen.queryByText('Ana Konrad')).toBeNull();
  fireEvent.press(screen.getByText('Add “Kon” as a guest'));
  expect(onPick.mock.calls).toMatchObject([[{ userId: 'max', level: 2.8 }], [{ name: 'Kon' }]]);
});

test.each(notificationPayload.shape.kind.options)('a notification of kind %s has words and a target', (kind) => {
  const { text, target } = describeNotification({ payload: { kind, userId: 'u', matchId: 'm', sessionId: 's' }, from: friend('u', 'Max') });
  expect(text).toMatch(/^(Max|Your) /);
  expect(target).toMatch(/^\/(match\/m|session\/s|player\/u|messages\/with\/u|history)$/);
});

test('a scheduled message is replaced by its key, and shows once beside the server’s copy', async () => {
  const received = jest.fn();
  const stop = pushChannel.onReceive(received);
  const message = { key: 'reminder:s:1', text: 'Soon', target: '/session/s' };
  const later = new Date(Date.now() + 7_200_000);
  await pushChannel.schedule(new Date(Date.now() + 3_600_000), message);
  await pushChannel.schedule(later, message);
  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([{ trigger: { date: later } }]);

  await Promise.all([deliverPush(message), deliverPush(message)]);
  await pushChannel.schedule(new Date(0), message);
  expect(received.mock.calls).toEqual([[message, 'arrived']]);
  expect(await pushChannel.scheduled()).toEqual([]);
  stop();
});

test('a refused permission is stored, shown and not asked for again', async () => {
  await renderScreen(<PushPermission />);
  fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await waitFor(() => screen.getByText(/Notifications are turned off/));
  expect([await checkPushPermission(), await pushChannel.register()]).toEqual(['refused', 'refused']);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
