import { scoreMatch, SLOTS, teamOf } from '@padel/rules';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HistoryList } from '@/components/history/HistoryList';
import { useShownMatch } from '@/components/history/useShownMatch';
import { Text } from '@/components/ui';
import { VirtualList } from '@/components/ui/VirtualList';
import { cache } from '@/lib/storage';
import { lena, renderScreen } from './render';

const rules = { format: 'standard', deuceRule: 'golden', setsToWin: 1, finalSet: null, pointsPerRound: 24 } as const;
const score = scoreMatch(rules, Array(24).fill('A'));
const players = SLOTS.map((slot) => ({ slot, team: teamOf(slot), name: `Player ${slot}`, userId: slot === 1 ? lena.id : null }));
const played = (age) => ({ ...rules, id: `m${age}`, endedAt: new Date(Date.UTC(2027, 0, -age)).toISOString(), players, score });

const history = <HistoryList filter={{}} onClear={() => {}} />;
const listedIds = () => screen.UNSAFE_getByType(VirtualList).props.data.map(({ id }) => id);
const serving = (matches) => ({
  'GET /matches': ({ query: { cursor } }) =>
    cursor ? { items: matches.slice(30), nextCursor: null } : { items: matches.slice(0, 30), nextCursor: 'more' },
});
const expectSaved = (name, text) => waitFor(async () => expect(JSON.stringify(await cache.read(lena.id, name))).toContain(text));

function Detail({ id }) {
  return <Text>{useShownMatch(id).match?.id}</Text>;
}

async function relaunch(element, replies = {}) {
  screen.unmount();
  await renderScreen(element, { replies });
}

test('pages that were loaded open offline after a relaunch, without a match that was deleted since', async () => {
  const matches = Array.from({ length: 300 }, (_, age) => played(age));
  await renderScreen(history, { replies: serving(matches) });
  fireEvent(screen.UNSAFE_getByType(VirtualList), 'endReached');
  await expectSaved('history', '"m299"');

  const later = [played(-1), ...matches.filter(({ id }) => id !== 'm3')];
  await relaunch(history, serving(later));
  await expectSaved('history', '"m-1"');
  await expectSaved('queries', '"m-1"');
  expect(JSON.stringify(await cache.read(lena.id, 'queries'))).not.toContain('"m299"');

  await relaunch(history);
  await waitFor(() => expect(listedIds()).toEqual(later.map(({ id }) => id)));
  await relaunch(<Detail id="m299" />);
  await screen.findByText('m299');
});
