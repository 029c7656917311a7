/** The largest amount, 9,999,999.99. */
export const MAX_AMOUNT_CENTS = 999_999_999;
export const MAX_LINES_PER_CLAIM = 500;
/** Applies to single-line text such as a name, a description or a reference. */
export const MAX_LABEL_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_WINDOW_DAYS = 3650;
export const MAX_PASTED_TEXT_LENGTH = 200_000;
export const MAX_IMAGE_EDGE_PIXELS = 2048;
export const MAX_PACKET_IMAGE_COUNT = 40;
export const MAX_PDF_ATTACHMENT_BYTES = 25 * 1024 * 1024;
export const MAX_BACKUP_JSON_BYTES = 50 * 1024 * 1024;
export const MAX_BACKUP_ARCHIVE_BYTES = 2 * 1024 * 1024 * 1024;
