import type { Feature } from '../platform/services';

export const catalog: Feature = () => undefined;
