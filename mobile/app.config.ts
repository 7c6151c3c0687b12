import type { ConfigContext, ExpoConfig } from 'expo/config';

const LINK_PATHS = ['/live/', '/add/', '/seat/', '/join/'];

/** Adds what differs from one operator's build to the next. docs/app.md lists the settings. */
export default function withSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const server = process.env.EXPO_PUBLIC_SERVER_URL;
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
  // App links and passkeys are tied to one HTTPS domain when the app is built.
  const host = server?.startsWith('https://') ? new URL(server).hostname : undefined;
  const data = LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));

  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: process.env.APP_ID ?? config.ios?.bundleIdentifier,
      appleTeamId: process.env.APPLE_TEAM_ID,
      associatedDomains: host ? [`applinks:${host}`, `webcredentials:${host}`] : undefined,
    },
    android: {
      ...config.android,
      package: process.env.APP_ID ?? config.android?.package,
      intentFilters: host ? [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }] : undefined,
    },
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }]],
    extra: { ...config.extra, hasAndroidMapsKey: !!mapsKey },
  };
}
