import type { Feature } from '../platform/services';

export const activity: Feature = () => undefined;
