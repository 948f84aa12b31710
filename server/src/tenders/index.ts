import type { Feature } from '../platform/services';

export const tenders: Feature = () => undefined;
