import type { Feature } from '../platform/services';

export const partners: Feature = () => undefined;
