import type { Feature } from '../platform/services';

export const certificates: Feature = () => undefined;
