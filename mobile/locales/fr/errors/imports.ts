import type { importErrors } from '@fruit/domain/errors/imports';

export default {} satisfies Record<keyof typeof importErrors, string>;
