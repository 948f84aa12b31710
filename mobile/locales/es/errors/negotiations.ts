import type { negotiationErrors } from '@fruit/domain/errors/negotiations';

export default {} satisfies Record<keyof typeof negotiationErrors, string>;
