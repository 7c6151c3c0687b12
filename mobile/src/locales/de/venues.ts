import type en from '../en/venues';

export default {} satisfies typeof en;
