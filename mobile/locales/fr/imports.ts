import type en from '../en/imports';

export default {} satisfies typeof en;
