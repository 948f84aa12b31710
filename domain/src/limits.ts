// The largest price times the most packages, doubled by a percentage, is still an exact integer of hundredths.
export const MAX_PRICE = 10_000_000;
export const MAX_PACKAGES = 1_000_000;
export const MAX_NET_WEIGHT_KG = 2000;
export const MAX_PACKAGES_PER_PALLET = 500;
export const MAX_OFFERS_PER_EDIT = 10_000;
export const MAX_CERTIFICATES_PER_OFFER = 20;
export const MAX_DAYS_AHEAD = 730;
export const DEFAULT_PAGE_SIZE = 100;
export const MAX_PAGE_SIZE = 1000;
export const MAX_NAME_LENGTH = 120;
export const MAX_LABEL_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
