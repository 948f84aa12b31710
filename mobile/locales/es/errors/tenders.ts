import type { tenderErrors } from '@fruit/domain/errors/tenders';

export default {} satisfies Record<keyof typeof tenderErrors, string>;
