import type { Feature } from '../../platform/services';

export const team: Feature = () => undefined;
