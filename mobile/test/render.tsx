import { addressOf } from '@padel/contract/address';
import { act, cleanup, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { useLocalSearchParams } from 'expo-router';
import { Providers } from '@/components/shell/Providers';
import { http } from '@/lib/http';
import { store } from '@/store';
import { api } from '@/store/api';
import { endSession, startSession } from '@/store/session';

export const lena = {
  id: '11111111-1111-4111-8111-111111111111',
  username: 'lena_b',
  displayName: 'Lena Berger',
  avatarUrl: null,
  level: 2.96,
  levelMatches: 19,
  country: 'AT',
  createdAt: '2026-01-01T10:00:00.000Z',
  defaultFormat: 'standard',
  defaultDeuceRule: 'golden',
  mutedNotifications: [],
};

export const page = (items) => ({ items, nextCursor: null });

/** A reply that refuses, for `replies`. */
export const refusal = (status, code, message = code) => ({ status, error: { code, message } });

function answerFrom(replies, calls) {
  const isRoute = (key, config) => {
    const { method, path } = addressOf(key.replace(/:\w+/g, '[^/]+'));
    return method === config.method.toUpperCase() && new RegExp(`^${path}$`).test(config.url);
  };
  return async (config) => {
    const key = Object.keys(replies).find((each) => isRoute(each, config));
    const call = {
      key,
      url: config.url,
      query: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    calls.push(call);
    if (!key) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const data = (typeof replies[key] === 'function' ? await replies[key](call) : replies[key]) ?? {};
    const response = { status: data.error ? data.status : 200, data, headers: {}, config };
    if (data.error) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  };
}

/**
 * Renders a screen with the real store, theme and translations.
 * `replies` maps route keys to a reply or a function of the call; any other route is out of reach.
 * `user: null` is signed out. The result's `calls` lists what the screen sent.
 */
export async function renderScreen(element, { replies = {}, params = {}, user = lena } = {}) {
  const calls = [];
  http.defaults.adapter = answerFrom(replies, calls);
  jest.mocked(useLocalSearchParams).mockReturnValue(params);
  if (user) await store.dispatch(startSession({ token: 'test-token', user }));
  const view = render(element, { wrapper: Providers });
  await act(() => Promise.all(store.dispatch(api.util.getRunningQueriesThunk())).then(() => new Promise(requestAnimationFrame)));
  return { ...view, calls, store };
}

afterEach(async () => {
  cleanup();
  await store.dispatch(endSession('left'));
  store.dispatch(api.util.resetApiState());
  jest.clearAllMocks();
  // The store tells its subscribers on the next frame, which must not outlive the test.
  await new Promise(requestAnimationFrame);
});
