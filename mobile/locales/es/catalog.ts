import type en from '../en/catalog';

export default {} satisfies typeof en;
