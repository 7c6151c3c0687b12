import type { ConfigContext, ExpoConfig } from 'expo/config';

const LINK_PATHS = ['/live/', '/add/', '/seat/', '/join/'];

/** Adds what differs from one operator's build to the next. docs/app.md lists the settings. */
export default function withSettings({ config }: ConfigContext): Partial<ExpoConfig> {
  const { APP_ID, APPLE_TEAM_ID, GOOGLE_MAPS_API_KEY, EXPO_PUBLIC_SERVER_URL } = process.env;
  // App links and passkeys are tied to one HTTPS domain when the app is built.
  const host = EXPO_PUBLIC_SERVER_URL?.startsWith('https://') ? new URL(EXPO_PUBLIC_SERVER_URL).hostname : undefined;
  const data = LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));

  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: APP_ID ?? config.ios?.bundleIdentifier,
      appleTeamId: APPLE_TEAM_ID,
      associatedDomains: host ? [`applinks:${host}`, `webcredentials:${host}`] : undefined,
    },
    android: {
      ...config.android,
      package: APP_ID ?? config.android?.package,
      intentFilters: host ? [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }] : undefined,
    },
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }]],
    extra: { ...config.extra, hasAndroidMapsKey: !!GOOGLE_MAPS_API_KEY },
  };
}
