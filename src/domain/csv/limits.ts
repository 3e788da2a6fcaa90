export const MAX_CSV_MEGABYTES = 40;
export const MAX_CSV_BYTE_COUNT = MAX_CSV_MEGABYTES * 1_000_000;
export const MAX_CSV_ROW_COUNT = 250_000;
export const MAX_CSV_COLUMN_COUNT = 100;

// A wrongly mapped column would otherwise create one wallet or category for each row.
export const MAX_NEW_WALLET_COUNT = 100;
export const MAX_NEW_CATEGORY_COUNT = 500;
