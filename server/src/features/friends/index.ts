import type { Tx } from '../../db/database';
import { blockRoutes } from './blocks';
import { codeRoutes } from './codes';
import { listRoutes } from './lists';
import type { Parts } from './parts';
import { requestRoutes, sendRequest, type RequestOutcome } from './requests';

export { findRelatedUser, selectRelatedUsers } from './people';
export { recordWith } from './record';

export type Friends = {
  /** Asking twice, or asking a friend, changes nothing. Throws "not found" across a block. */
  request(tx: Tx, fromId: string, toId: string): Promise<RequestOutcome>;
};

export function friendsFeature(parts: Parts): Friends {
  listRoutes(parts);
  requestRoutes(parts);
  codeRoutes(parts);
  blockRoutes(parts);
  return { request: (tx, fromId, toId) => sendRequest(parts, tx, fromId, toId) };
}
