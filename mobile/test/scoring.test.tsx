import { scoreMatch } from '@padel/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import ScoreMatch from '@/app/(app)/match/[id]/score';
import NewMatch from '@/app/(app)/match/new';
import LiveLink from '@/app/live/[token]';
import { callScore } from '@/components/scoring/call';
import { playerName, resultText } from '@/components/scoring/format';
import { HomeHero } from '@/components/scoring/HomeHero';
import { nameMoment } from '@/components/scoring/moment';
import { i18n } from '@/lib/i18n';
import { newest } from '@/store/scoring-live';
import { page, refusal, renderScreen } from './render';

const t = i18n.getFixedT('en', 'scoring');
const named = (...names) => names.map((name, index) => ({ slot: index + 1, name }));
const SIX_ALL = 'AAAABBBB'.repeat(6);

function after(points, changes = {}) {
  const rules = { format: 'standard', deuceRule: 'advantage', setsToWin: 2, finalSet: null, pointsPerRound: 24, ...changes };
  return { ...rules, score: scoreMatch(rules, [...points]), players: named('Lena Berger', 'Max', 'Ana', 'Tom') };
}

test.each([
  ['', {}, 'Set 1 · game 1', 'Lena serves'],
  ['AAAAA', {}, 'Set 1 · game 2', 'love, 15'],
  ['BBB', {}, 'Break point', 'love, 40. Break point'],
  ['AAABBB', {}, 'Deuce', 'Deuce'],
  ['AAABBBB', {}, 'Advantage Ana and Tom · break point', 'Advantage Ana and Tom, break point'],
  ['AAAA', {}, 'Change ends', 'Game Lena and Max. Games 1, 0. Change ends. Ana serves'],
  ['B'.repeat(24), {}, 'Set 2 · game 1', 'Game and set Ana and Tom. Games 0, 6. Lena serves'],
  [SIX_ALL + 'AAAAAA', {}, 'Tiebreak · set point · change ends', '0, 6. Tiebreak, set point, change ends'],
  ['AAAABBBB'.repeat(3) + 'AB'.repeat(4), { format: 'fast4' }, 'Deciding point · set point', '4 all. Deciding point, set point'],
  ['A'.repeat(24), { setsToWin: 1 }, 'Lena and Max win', 'Lena and Max win'],
  ['A'.repeat(72), { format: 'americano' }, 'Lena wins', 'Lena wins'],
])('after %s %j the banner says "%s" and the voice "%s"', (points, rules, banner, call) => {
  const match = after(points, rules);
  expect(nameMoment(match, t).text).toBe(banner);
  expect(callScore(match, t, points.at(-1))).toBe(call);
});

test.each([
  [SIX_ALL + 'AB'.repeat(10) + 'AA', 'A', ['7–6 (12–10)']],
  ['A'.repeat(24) + 'B'.repeat(24) + 'AB'.repeat(9) + 'AA', 'A', ['6–0', '0–6', '[11–9]']],
  ['A'.repeat(29), 'B', ['0–6', '0–1']],
])('a result is written from either side', (points, side, sets) => {
  expect(resultText(after(points, { finalSet: 'matchTiebreak10' }), side).split('\u2002')).toEqual(sets);
});

test('players who share a first name keep their whole name', () => {
  const players = named('Max Keller', 'Max Bauer', 'Ana Silva', 'Player 4');
  expect(players.map(({ slot }) => playerName(players, slot))).toEqual(['Max Keller', 'Max Bauer', 'Ana', 'Player 4']);
});

test('snapshots 7, 9 and 8 leave 9 showing', () => {
  const snapshots = [7, 9, 8].map((version) => ({ version, state: 'live', score: `score ${version}`, lastContactAt: `10:0${version}` }));
  expect(snapshots.reduce(newest)).toEqual(snapshots[1]);
});

test('with no server a match starts from the player’s defaults, is scored, and shows on Home', async () => {
  const { rerender } = await renderScreen(<NewMatch />, { replies: { 'GET /friends': page([]) } });
  expect(await screen.findByText('3 sets · Golden Point')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await waitFor(() => expect(router.replace).toHaveBeenCalled());

  jest.mocked(useLocalSearchParams).mockReturnValue({ id: router.replace.mock.lastCall[0].split('/')[2] });
  rerender(<ScoreMatch />);
  fireEvent.press(await screen.findByRole('button', { name: 'Point for Lena and Player 2' }));
  await waitFor(() => expect(screen.getByTestId('points-A')).toHaveTextContent('15'));

  rerender(<HomeHero />);
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeTruthy();
  expect(screen.getByTestId('board-points-A')).toHaveTextContent('15');
});

test('a live link shows the score to someone signed out', async () => {
  const live = { ...after('AAAAAB'), matchId: 'match', version: 7, state: 'live', lastContactAt: '2026-01-01T10:00:00.000Z' };
  await renderScreen(<LiveLink />, { user: null, params: { token: 'open' }, replies: { 'GET /live/:token': live } });
  expect(await screen.findByLabelText('Score: Lena and Max – Ana and Tom, 1–0 · 15–15')).toBeTruthy();
  expect(screen.getByText('Waiting for the scorer')).toBeTruthy();
});

test('a revoked link says so', async () => {
  await renderScreen(<LiveLink />, { user: null, params: { token: 'gone' }, replies: { 'GET /live/:token': refusal(404, 'not_found') } });
  expect(await screen.findByText('This link no longer works')).toBeTruthy();
});
