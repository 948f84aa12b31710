import type en from '../en/negotiations';

export default {} satisfies typeof en;
