import type en from '../en/market';

export default {} satisfies typeof en;
