import { fireEvent, screen } from '@testing-library/react-native';
import Level from '@/app/(app)/level';
import { LevelChange } from '@/components/level/LevelChange';
import { LevelStakes } from '@/components/level/LevelStakes';
import { plotOf } from '@/components/level/plot';
import { lena, renderScreen } from './render';

const players = [4, 3, 2, 1].map((level, index) => ({
  slot: index + 1,
  name: ['Lena', 'Max', 'Ana', 'Tom'][index],
  userId: index ? `user-${index}` : lena.id,
  level,
}));

test('one tap seats the best player with the weakest', async () => {
  const onChange = jest.fn();
  await renderScreen(<LevelStakes players={players} format="standard" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Even the teams' }));
  expect(onChange.mock.calls[0][0].map(({ slot, name }) => `${slot} ${name}`)).toEqual(['1 Lena', '2 Tom', '3 Max', '4 Ana']);
});

test.each([
  ['Pending', { rated: false }, true],
  ['Updating', { rated: true }, false],
  ['Not rated', { rated: false, state: 'abandoned' }, true],
])('a match without a level change reads %s', async (status, fields, pending) => {
  await renderScreen(<LevelChange match={{ id: 'match', state: 'finished', players, levelChange: null, ...fields }} pending={pending} />);
  expect(screen.getByText(status)).toBeTruthy();
});

test('with no server and nothing saved, the Level screen still shows the level', async () => {
  await renderScreen(<Level />);
  expect(screen.getByText('2.96')).toBeTruthy();
  expect(await screen.findAllByText('No connection')).not.toHaveLength(0);
});

test('a flat curve of no length still fits the plot', () => {
  const now = '2027-01-06T10:00:00.000Z';
  const chart = { from: now, to: now, start: 2, points: [] };
  const plot = plotOf([chart], { left: 0, top: 0, right: 100, bottom: 100 });
  expect(plot.levelTicks.map(({ label }) => label)).toEqual(['1.95', '2.00', '2.05']);
  expect(plot.curveOf(chart).map(({ y }) => y)).toEqual([50, 50]);
});
