import type en from '../en/level';

export default {} satisfies typeof en;
