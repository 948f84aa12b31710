import type { certificateErrors } from '@fruit/domain/errors/certificates';

export default {} satisfies Record<keyof typeof certificateErrors, string>;
