import type { Feature } from '../../platform/services';

export const orderDocuments: Feature = () => undefined;
