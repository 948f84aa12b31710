import type en from '../en/partners';

export default {} satisfies typeof en;
