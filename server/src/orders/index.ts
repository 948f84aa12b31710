import type { Feature } from '../platform/services';

export const orders: Feature = () => undefined;
