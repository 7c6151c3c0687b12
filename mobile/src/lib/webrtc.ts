import { NativeModules } from 'react-native';

/** The part of the browser's WebRTC that react-native-webrtc mirrors. */
export type WebRtc = { RTCPeerConnection: typeof RTCPeerConnection; MediaStream: typeof MediaStream; mediaDevices?: MediaDevices };

/** Expo Go lacks the native module, and the library throws on import without it. */
export const hasWebRtc = (): boolean => !!NativeModules.WebRTCModule;

export async function loadWebRtc(): Promise<WebRtc> {
  return (await import('react-native-webrtc')) as unknown as WebRtc;
}
