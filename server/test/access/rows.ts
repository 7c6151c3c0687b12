import type { RouteKey } from '@padel/contract';
import { accountRows } from './account-rows';
import { directoryRows } from './directory-rows';
import { friendRows } from './friend-rows';
import { matchRows } from './match-rows';
import { messageRows } from './message-rows';
import type { Row } from './scene';
import { sessionRows } from './session-rows';
import { videoRows } from './video-rows';

export const rows = Object.entries({
  ...accountRows,
  ...matchRows,
  ...friendRows,
  ...directoryRows,
  ...sessionRows,
  ...messageRows,
  ...videoRows,
}) as [RouteKey, Row][];
