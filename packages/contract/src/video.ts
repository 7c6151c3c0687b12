import { z } from 'zod';
import { done, id, list, time } from './fields';
import { liveMatch } from './matches';
import type { Routes } from './route';
import { score } from './score';

export const MAX_CHUNK_BYTES = 16 * 1024 * 1024;
const MAX_DURATION_SEC = 12 * 3600;

const hex = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#[0-9A-F]{6}$/, 'must be a colour such as #0C6A57');

export const overlayLook = z.object({ overlayPosition: z.enum(['top', 'bottom']), colorA: hex, colorB: hex });
export const streamSettings = overlayLook.extend({ resolution: z.enum(['720p', '1080p']), audio: z.boolean() });
export const videoType = z.enum(['video/mp4', 'video/quicktime', 'video/webm']);

export const newRecording = z.object({
  id,
  matchId: id,
  mimeType: videoType,
  sizeBytes: z.int().min(1),
  startedAt: time,
  durationSec: z.int().min(0).max(MAX_DURATION_SEC),
  overlay: z.boolean().default(true),
  /** Left out, the caller's saved settings apply. */
  look: overlayLook.optional(),
});

export const recording = newRecording.extend({
  userId: id,
  overlay: z.boolean(),
  look: overlayLook,
  state: z.enum(['uploading', 'ready']),
  /** Where the next chunk starts. */
  receivedBytes: z.int(),
  mediaUrl: z.string(),
});

export const playback = recording.extend({
  players: liveMatch.shape.players,
  /** Each score from the second of the video at which it came to stand. */
  timeline: z.array(z.object({ atSec: z.number(), score })),
  mayDelete: z.boolean(),
});

const offer = z.object({ sdp: z.string().min(1).max(100_000) });
const answer = z.object({ sessionId: id, sdp: z.string() });
const onAir = z.object({ stream: z.object({ id, look: overlayLook }).nullable() });

export const videoRoutes = {
  'GET /video': {
    summary: 'Whether this server can stream, and how much it stores',
    access: 'user',
    reply: z.object({ streaming: z.boolean(), maxBytes: z.int(), quotaBytes: z.int(), usedBytes: z.int() }),
  },
  'GET /me/stream-settings': { summary: 'Your settings for streams and recordings', access: 'user', reply: streamSettings },
  'PUT /me/stream-settings': { summary: 'Save those settings', access: 'user', body: streamSettings, reply: streamSettings },

  'POST /matches/:id/stream': { summary: 'Go live with a WebRTC offer', access: 'user', match: 'player', body: offer, reply: answer },
  'DELETE /matches/:id/stream/:sessionId': { summary: 'End a stream', access: 'user', match: 'player', reply: done },
  'GET /matches/:id/stream': { summary: 'The match’s stream, if there is one', access: 'user', match: 'viewer', reply: onAir },
  'POST /matches/:id/viewers': { summary: 'Watch with a WebRTC offer', access: 'user', match: 'viewer', body: offer, reply: answer },
  'GET /live/:token/stream': { summary: 'The stream behind a live link, if there is one', access: 'public', reply: onAir },
  'POST /live/:token/viewers': { summary: 'Watch a live link with a WebRTC offer', access: 'public', body: offer, reply: answer },

  'POST /recordings': {
    summary: 'Start an upload; repeating the call tells where to resume',
    access: 'user',
    body: newRecording,
    reply: recording,
    status: 201,
  },
  'PATCH /recordings/:recordingId': {
    summary: 'Add a chunk of up to 16 MiB, sent as application/octet-stream',
    access: 'user',
    query: z.object({ offset: z.coerce.number<number>().int().min(0) }),
    reply: recording,
  },
  'GET /matches/:id/recordings': { summary: 'The match’s complete recordings', access: 'user', match: 'player', reply: list(recording) },
  'GET /recordings/:recordingId': { summary: 'A recording with the score at each moment', access: 'user', reply: playback },
  'DELETE /recordings/:recordingId': { summary: 'Delete a recording that you made, or one of your match', access: 'user', reply: done },
  'GET /recordings/:recordingId/media': { summary: 'The file as it was uploaded; takes range requests', access: 'user' },
  'POST /recordings/:recordingId/link': {
    summary: 'A short-lived address of the file, for a video player that cannot send your token',
    access: 'user',
    reply: z.object({ url: z.string() }),
  },
  'POST /recordings/:recordingId/download': {
    summary: 'A short-lived address of a copy with the score burned in. Repeat while `url` is null',
    access: 'user',
    reply: z.object({ url: z.string().nullable(), burnedIn: z.boolean() }),
  },
  'GET /media/:token': { summary: 'The file behind a short-lived address; takes range requests', access: 'public' },
} satisfies Routes;

export const videoErrors = {
  streaming_unavailable: 409,
  stream_taken: 409,
  stream_full: 409,
  stream_not_ready: 409,
  upload_differs: 409,
  upload_gap: 409,
  range_not_satisfiable: 416,
  recording_too_large: 413,
  quota_exceeded: 413,
} as const;

export type OverlayLook = z.input<typeof overlayLook>;
export type StreamSettings = z.input<typeof streamSettings>;
export type VideoType = z.input<typeof videoType>;
export type Recording = z.input<typeof recording>;
export type Playback = z.input<typeof playback>;
