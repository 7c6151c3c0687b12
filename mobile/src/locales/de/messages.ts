import type en from '../en/messages';

export default {} satisfies typeof en;
