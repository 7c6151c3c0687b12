import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/harness';
import { playMatch } from '../../../test/matches';
const t = await serverForFile();
test('smoke', async () => {
  const p = [await t.signUp(), await t.signUp(), await t.signUp(), await t.signUp()];
  await t.befriend(...p);
  const m = await playMatch(p[0], p);
  expect(m).toMatchObject({ state: 'finished', rated: true, winnerTeam: 'A' });
  const { token } = await p[0].call('POST /matches/:id/share', { params: m });
  console.log(JSON.stringify(await t.nobody.call('GET /live/:token', { params: { token } })));
  expect((await p[1].call('GET /notifications')).items).toHaveLength(1);
  await t.restart();
  await t.nobody.call('GET /openapi.json');
  await p[0].call('DELETE /matches/:id', { params: m });
});
