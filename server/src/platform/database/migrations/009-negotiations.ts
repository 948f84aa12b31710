import type { Migration } from '../types';

export const negotiations: Migration = () => [
  
];
