import type en from '../en/supplierCards';

export default {} satisfies typeof en;
