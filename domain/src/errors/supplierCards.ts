export const supplierCardErrors = {} as const;
