export const MAX_FILE_MB = 10;
export const MAX_UNPACKED_MB = 50;
export const MAX_ROWS = 20_000;
export const MAX_COLUMNS = 200;
/** Of the rectangle from A1 to a workbook's furthest filled row and column. */
export const MAX_CELLS = 4_000_000;
/** How far down the headings may be, in filled rows. */
export const HEADER_REACH = 30;
