import type { StreamSettings } from '@padel/contract';
import { useState } from 'react';
import { colors } from '@/theme';
import { api, mutation, query } from './api';

const videoApi = api.injectEndpoints({
  endpoints: (build) => ({
    videoSupport: query(build, 'GET /video', ['recordings']),
    streamSettings: query(build, 'GET /me/stream-settings', ['me']),
    saveStreamSettings: mutation(build, 'PUT /me/stream-settings', ['me']),
    matchRecordings: query(build, 'GET /matches/:id/recordings', ['recordings']),
    recording: query(build, 'GET /recordings/:recordingId', ['recordings']),
    deleteRecording: mutation(build, 'DELETE /recordings/:recordingId', ['recordings']),
  }),
});

export const { useVideoSupportQuery, useMatchRecordingsQuery, useRecordingQuery, useDeleteRecordingMutation } = videoApi;

/** For a first visit without signal. */
const UNSAVED: StreamSettings = { overlayPosition: 'top', colorA: colors.green, colorB: colors.lime, resolution: '720p', audio: true };

export type SettingsControl = {
  settings: StreamSettings;
  loading: boolean;
  change: (change: Partial<StreamSettings>) => void;
  error: unknown;
};

/** A change takes effect at once, whether or not the server can be told. */
export function useStreamSettings(): SettingsControl {
  const { data, isLoading } = videoApi.useStreamSettingsQuery();
  const [save, { error }] = videoApi.useSaveStreamSettingsMutation();
  const [changed, setChanged] = useState<StreamSettings>();
  const settings = changed ?? data ?? UNSAVED;
  const change = (part: Partial<StreamSettings>): void => {
    const body = { ...settings, ...part };
    setChanged(body);
    void save({ body });
  };
  return { settings, loading: isLoading, change, error };
}
