import type en from '../en/rackets';

export default {} satisfies typeof en;
