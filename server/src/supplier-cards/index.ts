import type { Feature } from '../platform/services';

export const supplierCards: Feature = () => undefined;
