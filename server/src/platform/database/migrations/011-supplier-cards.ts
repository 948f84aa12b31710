import type { Migration } from '../types';

export const supplierCards: Migration = () => [
  
];
