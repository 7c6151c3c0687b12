import type en from '../en/matchmaking';

export default {} satisfies typeof en;
