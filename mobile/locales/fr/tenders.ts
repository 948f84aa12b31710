import type en from '../en/tenders';

export default {} satisfies typeof en;
