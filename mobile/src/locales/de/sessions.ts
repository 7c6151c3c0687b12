import type en from '../en/sessions';

export default {} satisfies typeof en;
