import type { Feature } from '../../platform/services';

export const orderHistory: Feature = () => undefined;
