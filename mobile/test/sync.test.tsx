import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SignOutButton } from '@/components/sync/SignOutButton';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { storage } from '@/lib/storage';
import { useLocalMatches, useStartMatch } from '@/store/scoring';
import { useSyncEngine } from '@/store/scoring-engine';
import { refusal, renderScreen } from './render';

const setup = {
  rules: { format: 'standard', deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 24 },
  players: ['Lena', 'Max', 'Ana', 'Tom'].map((name, index) => ({ slot: index + 1, name })),
};

async function playTwoPoints(replies = {}) {
  const onRender = jest.fn();
  function Court() {
    onRender(useStartMatch(), useSyncEngine());
    const [match] = useLocalMatches().running;
    return (
      <>
        {match && <SyncStatus matchId={match.id} />}
        <SyncNotice />
        <SignOutButton />
      </>
    );
  }
  const { store } = await renderScreen(<Court />, { replies });
  const [startMatch, engine] = onRender.mock.lastCall;
  await act(async () => {
    const { tap } = engine.scorer(await startMatch(setup));
    await Promise.all([tap('A'), tap('A')]);
  });
  return store;
}

beforeEach(async () => Promise.all((await storage.keys('outbox:')).map(storage.remove)));

test.each([
  ['Keep them and sign out', 3],
  ['Discard them and sign out', 0],
])('with no signal taps wait, and "%s" leaves %i items', async (choice, left) => {
  const store = await playTwoPoints();
  expect(await screen.findByRole('button', { name: 'Sync: 2 taps waiting' })).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getByRole('button', { name: choice }));
  await waitFor(() => expect(store.getState().session.status).toBe('left'));
  expect(await storage.keys('outbox:')).toHaveLength(left);
});

test('a match that the server refuses is shown with its score, and discarded only when confirmed', async () => {
  await playTwoPoints({ 'PUT /matches/:id': refusal(400, 'invalid_input') });
  fireEvent.press(await screen.findByRole('button', { name: 'Review' }));
  expect(screen.getByText('Your score: 0–0 · 30–0')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(await storage.keys('outbox:')).toHaveLength(3);
  fireEvent.press(screen.getByRole('button', { name: 'Discard for good' }));
  await waitFor(async () => expect(await storage.keys('outbox:')).toEqual([]));
});
