import type en from '../en/scoring';

export default {} satisfies typeof en;
