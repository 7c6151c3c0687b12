import type en from '../en/video';

export default {} satisfies typeof en;
