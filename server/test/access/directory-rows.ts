import { SIGNED_IN, type Rows, type Scene } from './scene';

const club = { name: 'Sample Club', lat: 48.2, lng: 16.4, address: 'Sample Street 1', courtCount: 2, indoor: true };
const venue = async ({ owner }: Scene) => ({ params: { id: (await owner.call('POST /venues', { body: club })).id } });

export const directoryRows: Rows = {
  'GET /venues': [SIGNED_IN, () => ({ query: { q: 'club', lat: 48.2, lng: 16.4, radiusKm: 10, free: 'false', cursor: '' } })],
  'POST /venues': [SIGNED_IN, () => ({ body: club })],
  'GET /venues/:id': [SIGNED_IN, venue],
  'PUT /venues/:id/favorite': [SIGNED_IN, venue],
  'DELETE /venues/:id/favorite': [SIGNED_IN, venue],
  'GET /cities': [SIGNED_IN, () => ({ query: { q: 'Wien' } })],
};
