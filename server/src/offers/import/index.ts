import type { Feature } from '../../platform/services';

export const priceLists: Feature = () => undefined;
