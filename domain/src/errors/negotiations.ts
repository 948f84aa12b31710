export const negotiationErrors = {} as const;
