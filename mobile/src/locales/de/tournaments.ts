import type en from '../en/tournaments';

export default {} satisfies typeof en;
