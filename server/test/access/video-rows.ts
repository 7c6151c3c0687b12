import { announcement, uploadRecording } from '../recordings';
import { ANYONE, FRIENDS, OWNER, PLAYERS, SIGNED_IN, type Rows, type Scene } from './scene';

const OFFER = { sdp: 'v=0' };
const recorded = async ({ t, owner, match }: Scene) => ({ params: await uploadRecording(t, owner, match.id) });

export const videoRows: Rows = {
  'GET /video': [SIGNED_IN],
  'GET /me/stream-settings': [SIGNED_IN],
  'PUT /me/stream-settings': [
    SIGNED_IN,
    () => ({ body: { overlayPosition: 'top', colorA: '#112233', colorB: '#445566', resolution: '720p', audio: false } }),
  ],
  // These servers have no relay, so whoever is let through learns that there is no stream.
  'POST /matches/:id/stream': [PLAYERS, ({ match }) => ({ params: { id: match.id }, body: OFFER }), { answers: 409 }],
  'DELETE /matches/:id/stream/:sessionId': [PLAYERS, ({ match: { id } }) => ({ params: { id, sessionId: id } })],
  'GET /matches/:id/stream': [FRIENDS, ({ match }) => ({ params: { id: match.id } })],
  'POST /matches/:id/viewers': [FRIENDS, ({ match }) => ({ params: { id: match.id }, body: OFFER }), { answers: 409 }],
  'GET /live/:token/stream': [ANYONE, ({ shareToken }) => ({ params: { token: shareToken } })],
  'POST /live/:token/viewers': [ANYONE, ({ shareToken }) => ({ params: { token: shareToken }, body: OFFER }), { answers: 409 }],
  'POST /recordings': [PLAYERS, ({ match }) => ({ body: announcement(match.id) })],
  'PATCH /recordings/:recordingId': [OWNER, async (scene) => ({ ...(await recorded(scene)), query: { offset: 0 } }), { answers: 415 }],
  'GET /matches/:id/recordings': [PLAYERS, ({ match }) => ({ params: { id: match.id } })],
  'GET /recordings/:recordingId': [PLAYERS, recorded],
  'DELETE /recordings/:recordingId': [OWNER, recorded],
  'GET /recordings/:recordingId/media': [PLAYERS, recorded],
  'POST /recordings/:recordingId/link': [PLAYERS, recorded],
  'POST /recordings/:recordingId/download': [PLAYERS, recorded],
  'GET /media/:token': [
    ANYONE,
    async (scene) => {
      const { url } = await scene.owner.call('POST /recordings/:recordingId/link', await recorded(scene));
      return { params: { token: url.split('/').at(-1) } };
    },
  ],
};
