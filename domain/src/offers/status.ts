export const OFFER_STATUSES = ['draft', 'live', 'paused', 'soldOut', 'deleted'] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const QUALITY_CLASSES = ['Extra', 'I', 'II'] as const;
export type QualityClass = (typeof QUALITY_CLASSES)[number];

export const DEFAULT_VALIDITY_DAYS = 7;
