export const SIDES = ['buyer', 'supplier'] as const;
export type Side = (typeof SIDES)[number];

export const ROLES = ['admin', ...SIDES] as const;
export type Role = (typeof ROLES)[number];

export const COMPANY_TYPES = ['producer', 'importer', 'wholesaler', 'purchasingCenter', 'retailer'] as const;
export type CompanyType = (typeof COMPANY_TYPES)[number];

export const mayActAs = (role: Role, needed: Role): boolean => role === 'admin' || role === needed;
export const otherSide = (side: Side): Side => (side === 'buyer' ? 'supplier' : 'buyer');

export interface Parties {
  buyerCompanyId: string;
  supplierCompanyId: string;
}

export const sideOf = (parties: Parties, companyId: string): Side =>
  parties.buyerCompanyId === companyId ? 'buyer' : 'supplier';
