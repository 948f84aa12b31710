import type en from '../en/activity';

export default {} satisfies typeof en;
