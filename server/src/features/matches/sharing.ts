import { eq } from 'drizzle-orm';
import { only } from '../../db/database';
import { liveLinks } from '../../db/schema';
import { randomToken } from '../../secrets';
import { viewOf } from './following';
import type { Parts } from './parts';

export function sharingRoutes(parts: Parts): void {
  const { access, bus, db, route, site } = parts;

  route('POST /matches/:id/share', async ({ params: { id: matchId } }) => {
    const { token } = only(
      await db
        .insert(liveLinks)
        .values({ matchId, token: randomToken(128) })
        .onConflictDoUpdate({ target: liveLinks.matchId, set: { matchId } })
        .returning(),
    );
    return { token, url: `${site.url()}/live/${token}`, reach: site.reach() };
  });

  route('DELETE /matches/:id/share', async ({ params: { id: matchId } }) => {
    await db.delete(liveLinks).where(eq(liveLinks.matchId, matchId));
    bus.publish('accessChanged', { matchIds: [matchId] });
    return {};
  });

  route('GET /live/:token', async ({ params }) => {
    const match = await viewOf(parts, null, await access.matchOfLink(params.token));
    return { ...match, matchId: match.id };
  });
}
