import { isUnreachable, toApiError } from './http';
import { loadWebRtc, type WebRtc } from './webrtc';

export type Answer = { sessionId: string; sdp: string };

type Call = {
  /** Adds what this side sends or receives. */
  prepare: (peer: RTCPeerConnection, webRtc: WebRtc) => void;
  negotiate: (sdp: string) => Promise<Answer>;
  hangUp?: (sessionId: string) => void;
  onConnected: (connected: boolean) => void;
  /** The server refused for good, and no further try follows. */
  onRefused: (error: unknown) => void;
};

const RETRY_MS = 2000;

/** Holds a WebRTC connection to the server's relay, and makes a new one whenever it drops. Returns the function that ends it. */
export function holdCall({ prepare, negotiate, hangUp, onConnected, onRefused }: Call): () => void {
  let ended = false;
  let peer: RTCPeerConnection | undefined;
  let sessionId: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function retry(): void {
    clearTimeout(timer);
    timer = setTimeout(dial, RETRY_MS);
  }

  async function connect(): Promise<void> {
    const webRtc = await loadWebRtc();
    if (ended) return;
    peer?.close();
    const own = (peer = new webRtc.RTCPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' }));
    own.addEventListener('connectionstatechange', () => {
      if (ended || own !== peer) return;
      const state = own.connectionState;
      onConnected(state === 'connected');
      if (state === 'connected') clearTimeout(timer);
      else if (state !== 'connecting') retry();
    });
    prepare(own, webRtc);
    const offer = await own.createOffer();
    await own.setLocalDescription(offer);
    const answer = await negotiate(offer.sdp ?? '');
    sessionId = answer.sessionId;
    if (ended) hangUp?.(sessionId);
    else await own.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
  }

  function dial(): void {
    connect().catch((error: unknown) => {
      if (ended) return;
      if (isUnreachable(error) || toApiError(error).code === 'stream_not_ready') retry();
      else onRefused(error);
    });
  }

  dial();
  return () => {
    ended = true;
    clearTimeout(timer);
    peer?.close();
    onConnected(false);
    if (sessionId) hangUp?.(sessionId);
  };
}
