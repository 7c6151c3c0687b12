import type { Match } from '@padel/contract';
import { scoreMatch, SLOTS, teamOf, type MatchRules, type Team } from '@padel/rules';
import { screen } from '@testing-library/react-native';
import { MatchCard } from '@/components/history/MatchCard';
import { entryProblem, type SetEntry } from '@/components/history/scoreEntry';
import { i18n } from '@/lib/i18n';
import { lena, renderScreen } from './render';

const rules: MatchRules = { format: 'standard', deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 24 };

test('a card tells the match from the player’s own side', async () => {
  const names = ['Ana', 'Tom', 'Lena', 'Max'];
  const match = {
    ...rules,
    id: 'match',
    endedAt: '2027-01-04T18:00:00.000Z',
    players: SLOTS.map((slot) => ({ slot, team: teamOf(slot), name: names[slot - 1], userId: slot === 3 ? lena.id : null })),
    score: scoreMatch(rules, [...`BBBB${'A'.repeat(24)}`] as Team[]),
    levelChange: { before: 2, after: 1.85 },
  } as Match;
  await renderScreen(<MatchCard match={match} />);
  for (const text of ['1–6', 'with Max · vs Ana, Tom', 'Lost', '−0.15']) expect(screen.getByText(text)).toBeTruthy();
});

test.each([
  ['standard', '7-6', '-', undefined],
  ['standard', '8-6', '-', '8–6 can’t happen: a set ends at 6 games and two clear, 7–5 or 7–6.'],
  ['standard', '6-', '-', 'Fill in both figures, as whole numbers.'],
  ['standard', '7-6', '5-7', 'The pair that won the set must have won its tiebreak.'],
  ['standard', '6-4', '7-5', undefined],
  ['fast4', '6-4', '-', '6–4 can’t end a Fast4 set: the first pair to 4 games wins it.'],
  ['americano', '14-9', '-', '14–9 doesn’t add up to the round’s 24 points.'],
] as const)('%s %s (%s) is judged: %s', (format, score, tiebreak, reason) => {
  const entries = [{ score: score.split('-'), tiebreak: tiebreak.split('-') }] as SetEntry[];
  expect(entryProblem({ ...rules, format }, entries, i18n.getFixedT('en', 'history'))?.text).toBe(reason);
});
