import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// Modules load when a screen first needs them, and Babel may have to run first.
configure({ asyncUtilTimeout: 30_000 });

process.env.EXPO_PUBLIC_SERVER_URL = 'http://localhost:3000';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'AT' }] }));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('@/components/ui/useReducedMotion', () => ({ useReducedMotion: () => true }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-notifications', () => {
  const waiting = new Map();
  const listen = () => ({ remove() {} });
  return {
    SchedulableTriggerInputTypes: { DATE: 'date' },
    AndroidImportance: { HIGH: 4 },
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
    scheduleNotificationAsync: async (request) => waiting.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (key) => void waiting.delete(key),
    getAllScheduledNotificationsAsync: async () => [...waiting.values()],
    cancelAllScheduledNotificationsAsync: async () => waiting.clear(),
    dismissAllNotificationsAsync: async () => {},
    addNotificationReceivedListener: listen,
    addNotificationResponseReceivedListener: listen,
    getLastNotificationResponse: () => null,
  };
});

// Nothing is laid out under Jest, so the list is told its sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// Screens are rendered one at a time. The browser tests cover the real router and the real socket.
jest.mock('expo-router', () => {
  const { useEffect } = jest.requireActual('react');
  const router = Object.fromEntries(
    ['push', 'replace', 'navigate', 'back', 'dismissTo', 'dismissAll', 'setParams'].map((name) => [name, jest.fn()]),
  );
  const useParams = jest.fn(() => ({}));
  return {
    router: Object.assign(router, { canGoBack: () => true, canDismiss: () => true }),
    useRouter: () => router,
    useLocalSearchParams: useParams,
    useGlobalSearchParams: useParams,
    usePathname: () => '/',
    useIsFocused: () => true,
    useFocusEffect: (effect) => useEffect(effect, [effect]),
    useNavigation: () => ({ addListener: () => () => {}, setOptions: () => {}, dispatch: () => {} }),
    Redirect: ({ href }) => void useEffect(() => void router.replace(href), [href]),
    Stack: { Screen: () => null },
  };
});

jest.mock('socket.io-client', () => ({
  io: () => {
    const socket = Object.assign(new (jest.requireActual('node:events').EventEmitter)(), { connected: false, io: {} });
    return Object.assign(socket.setMaxListeners(0), {
      connect: () => socket,
      disconnect: () => socket,
      close: () => socket,
      timeout: () => socket,
    });
  },
}));

afterEach(() => AsyncStorage.clear());
