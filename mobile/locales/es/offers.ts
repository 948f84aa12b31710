import type en from '../en/offers';

export default {} satisfies typeof en;
