export const partnerErrors = {} as const;
