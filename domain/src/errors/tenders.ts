export const tenderErrors = {} as const;
