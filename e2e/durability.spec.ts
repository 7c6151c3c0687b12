import { randomUUID } from 'node:crypto';
import { expect, signUp, startServer, test } from './support';

const KILLS = 10;
const MATCHES = 20;
const POINTS_BEFORE_EACH_KILL = 200;

test('ten kills under load lose no acknowledged point, and a second server is refused', async () => {
  test.setTimeout(300_000);
  const server = await startServer();
  try {
    await expect(server.run('serve')).rejects.toThrow(/Another server is already using/);

    const { api } = await signUp(server, 'Lena');
    const players = ([1, 2, 3, 4] as const).map((slot) => ({ slot, guestName: `Guest ${slot}` }));
    const matches = Array.from({ length: MATCHES }, () => ({ params: { id: randomUUID() }, acknowledged: [] as string[] }));
    for (const { params } of matches)
      await api('PUT /matches/:id', { params, body: { format: 'standard', deuceRule: 'advantage', players } });

    for (let kill = 0; kill < KILLS; kill++) {
      let scored = 0;
      let killed: Promise<void> | undefined;
      await Promise.all(
        matches.map(async ({ params, acknowledged }) => {
          while (!killed) {
            const seq = acknowledged.length + 1;
            const body = { id: randomUUID(), seq, deviceId: 'phone', team: seq % 2 ? 'A' : 'B' } as const;
            try {
              await api('POST /matches/:id/events', { params, body });
            } catch (error) {
              if (killed) return;
              throw error;
            }
            acknowledged.push(body.id);
            if (++scored === POINTS_BEFORE_EACH_KILL + kill) killed = server.stop('SIGKILL');
          }
        }),
      );
      await killed;
      await server.start();

      for (const match of matches) {
        const stored = (await api('GET /matches/:id/events', match)).items.map(({ id }) => id);
        expect(stored.slice(0, match.acknowledged.length)).toEqual(match.acknowledged);
        // The point in flight may have been stored without an answer.
        expect(stored.length - match.acknowledged.length).toBeLessThanOrEqual(1);
        match.acknowledged = stored;
      }
    }
  } finally {
    await server.close();
  }
});
