import type en from '../en/certificates';

export default {} satisfies typeof en;
