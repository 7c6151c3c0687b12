import type { RouteReply } from '@padel/contract';
import { useEffect, useState } from 'react';
import { isGone, request } from '@/lib/http';
import { holdCall } from '@/lib/liveVideo';
import { hasWebRtc } from '@/lib/webrtc';

/** A live link's token, or the id of a match that the player may see. */
export type StreamSource = { token: string; matchId?: undefined } | { matchId: string; token?: undefined };
type OnAir = RouteReply<'GET /live/:token/stream'>['stream'];

const POLL_MS = 4000;

export function useOnAir({ token, matchId = '' }: StreamSource): OnAir {
  const [stream, setStream] = useState<OnAir>(null);
  useEffect(() => {
    if (!hasWebRtc()) return;
    const poll = (): void =>
      void (
        token ? request('GET /live/:token/stream', { params: { token } }) : request('GET /matches/:id/stream', { params: { id: matchId } })
      ).then(
        (reply) => setStream(reply.stream),
        (error: unknown) => isGone(error) && setStream(null),
      );
    const timer = setInterval(poll, POLL_MS);
    poll();
    return () => clearInterval(timer);
  }, [token, matchId]);
  return stream;
}

export function useWatching({ token, matchId = '' }: StreamSource): { media: MediaStream | null; error: unknown } {
  const [media, setMedia] = useState<MediaStream | null>(null);
  const [connected, setConnected] = useState(false);
  const [error, setError] = useState<unknown>(null);
  useEffect(
    () =>
      holdCall({
        prepare(peer, { MediaStream }) {
          const tracks: MediaStreamTrack[] = [];
          for (const kind of ['video', 'audio']) peer.addTransceiver(kind, { direction: 'recvonly' });
          peer.addEventListener('track', ({ track }) => {
            tracks.push(track);
            setMedia(new MediaStream(tracks));
          });
        },
        negotiate: (sdp) =>
          token
            ? request('POST /live/:token/viewers', { params: { token }, body: { sdp } })
            : request('POST /matches/:id/viewers', { params: { id: matchId }, body: { sdp } }),
        onConnected: setConnected,
        onRefused: setError,
      }),
    [token, matchId],
  );
  return { media: connected ? media : null, error };
}

/** Streams `camera` for as long as it is given, and tells whether the connection stands. `onRefused` must be stable. */
export function usePublishing(id: string, camera: MediaStream | null, onRefused: (error: unknown) => void): boolean {
  const [connected, setConnected] = useState(false);
  useEffect(() => {
    if (!camera) return;
    return holdCall({
      prepare: (peer) => camera.getTracks().forEach((track) => peer.addTransceiver(track, { direction: 'sendonly', streams: [camera] })),
      negotiate: (sdp) => request('POST /matches/:id/stream', { params: { id }, body: { sdp } }),
      // The server notices a dropped stream by itself, only later.
      hangUp: (sessionId) => void request('DELETE /matches/:id/stream/:sessionId', { params: { id, sessionId } }).catch(() => undefined),
      onConnected: setConnected,
      onRefused,
    });
  }, [id, camera, onRefused]);
  return connected;
}
