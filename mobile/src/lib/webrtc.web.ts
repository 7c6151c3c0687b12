import type { WebRtc } from './webrtc';

export const hasWebRtc = (): boolean => 'RTCPeerConnection' in window;

export async function loadWebRtc(): Promise<WebRtc> {
  return { RTCPeerConnection: window.RTCPeerConnection, MediaStream, mediaDevices: navigator.mediaDevices };
}
