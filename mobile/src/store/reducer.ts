import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { sessionSlice } from './sessionSlice';

/** A feature adds its slice with `slice.injectInto(rootReducer)` and reads it through the result's `selectors`. */
export const rootReducer = combineSlices(sessionSlice, api);

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<AppState, undefined, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, undefined, UnknownAction>;
