import { configureStore } from '@reduxjs/toolkit';
import { loadLanguage } from '@/lib/i18n';
import { loadDeviceId } from '@/lib/ids';
import { loadServerAddress } from '@/lib/server';
import { api } from './api';
import { followServer } from './connection';
import { listeners } from './listeners';
import { rootReducer } from './reducer';
import { resumeSession } from './session';

export const store = configureStore({
  reducer: rootReducer,
  // The development checks walk the whole state on every action, which a scorer's taps would feel.
  middleware: (defaults) =>
    defaults({ immutableCheck: false, serializableCheck: false }).prepend(listeners.middleware).concat(api.middleware),
});

/** Loads what the first screen needs from storage. A setting that cannot be read keeps its default. */
export async function launch(): Promise<void> {
  await Promise.allSettled([loadServerAddress(), loadLanguage(), loadDeviceId()]);
  store.dispatch(followServer());
  await store.dispatch(resumeSession());
}
