import type en from '../en/friends';

export default {} satisfies typeof en;
