import { sql } from 'drizzle-orm';
import type { Core } from '../../core';
import { notFound } from '../../http/errors';

const APP_LINK_PATHS = ['/live/*', '/add/*', '/seat/*', '/join/*'];

export function systemFeature({ app, config, db, mailer, route, site }: Core): void {
  route('GET /health', async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });
  route('GET /openapi.json', async () => app.swagger());
  route('GET /config', async () => ({ publicUrl: site.url(), reach: site.reach(), codeDelivery: mailer.delivery, demo: config.demo }));

  // iOS and Android read these two before they let the native app open this server's links and use its passkeys.
  const { id, appleTeamId, androidFingerprint } = config.nativeApp;
  app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, async () => {
    if (!appleTeamId) throw notFound('file until APPLE_TEAM_ID is set');
    const appIDs = [`${appleTeamId}.${id}`];
    return {
      applinks: { details: [{ appIDs, components: APP_LINK_PATHS.map((path) => ({ '/': path })) }] },
      webcredentials: { apps: appIDs },
    };
  });
  app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, async () => {
    if (!androidFingerprint) throw notFound('file until ANDROID_CERT_SHA256 is set');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: [androidFingerprint] },
      },
    ];
  });
}
