import { randomUUID } from 'node:crypto';
import type { NewMatch } from '@padel/contract';
import { expect, type Page } from '@playwright/test';
import type { Player } from './players';

/** The player's running match with three guests. `play('AAB')` scores as another device would, some time ago. */
export async function runningMatch(player: Player, rules: Partial<NewMatch> = {}) {
  const params = { id: randomUUID() };
  const guests = (['Max Keller', 'Ana Silva', 'Tom Wagner'] as const).map((guestName, index) => ({
    slot: (index + 2) as 2 | 3 | 4,
    guestName,
  }));
  const players = [{ slot: 1 as const, userId: player.id }, ...guests];
  await player.api('PUT /matches/:id', { params, body: { format: 'standard', deuceRule: 'golden', players, ...rules } });
  return {
    id: params.id,
    params,
    async play(points: string) {
      const { seq } = await player.api('GET /matches/:id', { params });
      const createdAt = new Date(Date.now() - 20_000).toISOString();
      const body = [...points].map((team, index) => ({ seq: seq + index + 1, deviceId: 'other', team: team as 'A' | 'B', createdAt }));
      await player.api('POST /matches/:id/events', { params, body });
    },
  };
}

export async function tapPoints(page: Page, points: string) {
  for (const team of points) await page.getByTestId(`pad-${team}`).click();
}

export const expectPoints = (page: Page, a: string, b: string) => expect(page.getByTestId(/^points-/)).toHaveText([a, b]);

/** Home keeps a scoreboard of its own under the scorer. */
export const expectGames = (page: Page, a: number, b: number) =>
  expect(page.getByTestId(/^games-/).filter({ visible: true })).toHaveText([`${a}`, `${b}`]);
