import type { partnerErrors } from '@fruit/domain/errors/partners';

export default {} satisfies Record<keyof typeof partnerErrors, string>;
