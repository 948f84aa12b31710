import type { catalogErrors } from '@fruit/domain/errors/catalog';

export default {} satisfies Record<keyof typeof catalogErrors, string>;
