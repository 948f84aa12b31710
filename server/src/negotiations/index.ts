import type { Feature } from '../platform/services';

export const negotiations: Feature = () => undefined;
