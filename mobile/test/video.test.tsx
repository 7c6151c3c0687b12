import { scoreMatch } from '@padel/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { CameraScreen } from '@/components/video/CameraScreen';
import { page, renderScreen } from './render';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
}));

const rules = { format: 'standard', deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 24 };
const players = ['Lena', 'Max', 'Ana', 'Tom'].map((name, index) => ({ slot: index + 1, name }));
const match = { ...rules, id: 'match', players, score: scoreMatch(rules, ['A']) };
const settings = { overlayPosition: 'top', colorA: '#112233', colorB: '#445566', resolution: '1080p', audio: true };
const replies = { 'GET /me/stream-settings': settings, 'PUT /me/stream-settings': settings, 'GET /matches/:id/recordings': page([]) };

test('a phone whose microphone is denied says so, and films without sound at the saved resolution', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  await renderScreen(<CameraScreen scorer={{ canScore: true }} match={match} firstMode="record" />, { replies });
  await screen.findByText(/^Microphone access is denied/);
  expect(screen.getByTestId('overlay-points-A')).toHaveTextContent('15');
  fireEvent.press(screen.getByRole('button', { name: 'Film without sound' }));
  await waitFor(() => expect(screen.UNSAFE_getByType('CameraView').props).toMatchObject({ mute: true, videoQuality: '1080p' }));
});

test('a build without WebRTC offers the live score in place of a stream', async () => {
  await renderScreen(<CameraScreen scorer={{ canScore: true }} match={match} firstMode="stream" />, { replies });
  await screen.findByText(/can’t stream/);
  expect(screen.queryByRole('button', { name: 'Go live' })).toBeNull();
});
