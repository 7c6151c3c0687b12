import { createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppDispatch, AppState } from './reducer';

/** Runs effects after actions: `listeners.startListening({ actionCreator: signedOut, effect })`. */
export const listeners = createListenerMiddleware<AppState, AppDispatch>();
