import type { Feature } from '../platform/services';

export const offers: Feature = () => undefined;
