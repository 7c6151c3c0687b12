import { saveTournaments } from '../../src/features/tournaments';
import { SIGNED_IN, type Rows, type Scene } from './scene';

const club = { name: 'Sample Club', lat: 48.2, lng: 16.4, address: 'Sample Street 1', courtCount: 2, indoor: true };
const venue = async ({ owner }: Scene) => ({ params: { id: (await owner.call('POST /venues', { body: club })).id } });
const racket = async ({ owner }: Scene) => ({ params: { id: (await owner.call('GET /rackets')).items[0]!.id } });

async function tournament({ t, owner }: Scene) {
  const facts = { externalId: 'sample', name: 'Sample Cup', category: 'Mixed', venue: 'Sample Club', source: 'sample' as const };
  await saveTournaments(t.db, [{ ...facts, startDate: '2100-01-02', registrationDeadline: new Date('2100-01-01') }]);
  return { params: { id: (await owner.call('GET /tournaments')).items[0]!.id } };
}

export const directoryRows: Rows = {
  'GET /venues': [SIGNED_IN, () => ({ query: { q: 'club', lat: 48.2, lng: 16.4, radiusKm: 10, free: 'false', cursor: '' } })],
  'POST /venues': [SIGNED_IN, () => ({ body: club })],
  'GET /venues/:id': [SIGNED_IN, venue],
  'PUT /venues/:id/favorite': [SIGNED_IN, venue],
  'DELETE /venues/:id/favorite': [SIGNED_IN, venue],
  'GET /cities': [SIGNED_IN, () => ({ query: { q: 'Wien' } })],
  'GET /rackets': [SIGNED_IN, () => ({ query: { q: 'pro', shape: 'round', cursor: '' } })],
  'GET /rackets/recommendations': [SIGNED_IN, () => ({ query: { experience: 'beginner', style: 'power', weight: 'light', arm: 'fine' } })],
  'GET /rackets/:id': [SIGNED_IN, racket],
  'GET /me/rackets': [SIGNED_IN],
  'PUT /me/rackets/:id': [SIGNED_IN, async (scene) => ({ ...(await racket(scene)), body: { isDefault: true } })],
  'DELETE /me/rackets/:id': [SIGNED_IN, racket],
  'GET /tournaments': [SIGNED_IN, () => ({ query: { q: 'cup', mine: 'false', cursor: '' } })],
  'GET /tournaments/:id': [SIGNED_IN, tournament],
  'PUT /tournaments/:id/registration': [SIGNED_IN, async (scene) => ({ ...(await tournament(scene)), body: { partnerId: null } })],
  'DELETE /tournaments/:id/registration': [SIGNED_IN, tournament],
};
