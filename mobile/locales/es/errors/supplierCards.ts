import type { supplierCardErrors } from '@fruit/domain/errors/supplierCards';

export default {} satisfies Record<keyof typeof supplierCardErrors, string>;
