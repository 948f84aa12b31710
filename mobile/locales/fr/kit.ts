import type en from '../en/kit';

export default {} satisfies typeof en;
