export const MAX_LINE_COUNT = 500;
export const MAX_ORDER_TOTAL = 99999999999;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_QUANTITY = 1000000;
export const QUANTITY_DECIMAL_PLACES = 3;
export const PERCENT_DECIMAL_PLACES = 2;
