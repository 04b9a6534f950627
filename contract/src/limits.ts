// Text lengths count Unicode code points.

const MEBIBYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 128 * 1024;
export const DEFAULT_PAGE_SIZE = 24;
export const MAX_PAGE_SIZE = 100;

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_NAME_LENGTH = 100;
export const MAX_REASON_LENGTH = 500;
export const VERIFICATION_CODE_LENGTH = 6;
export const RESET_CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const RESEND_INTERVAL_SECONDS = 60;
export const DELETION_GRACE_DAYS = 30;

export const PROPERTY_CODE_LENGTH = 6;
export const MAX_ROOM_NUMBER_LENGTH = 20;

/** The largest value of a DECIMAL(10,2) column. */
export const MAX_AMOUNT = '99999999.99';
export const MAX_METER_READING = '999999999.999';
export const MAX_UNIT_RATE = '999999.9999';
export const MAX_BILL_LINE_COUNT = 50;
export const MAX_PENDING_SLIP_COUNT = 3;

export const MAX_IMAGE_BYTES = MEBIBYTE;
export const MAX_IMAGE_SIDE_PIXELS = 1600;
export const MAX_MANAGEMENT_FILE_BYTES = 10 * MEBIBYTE;
export const MAX_MANAGEMENT_IMAGE_PIXELS = 64_000_000;

export const MIN_REPAIR_DESCRIPTION_LENGTH = 10;
export const MAX_REPAIR_DESCRIPTION_LENGTH = 1000;
export const MAX_REPAIR_PHOTO_COUNT = 5;
export const MAX_REPAIR_NOTE_LENGTH = 1000;
export const MAX_REPAIR_NOTE_COUNT = 100;

export const MAX_ANNOUNCEMENT_TITLE_LENGTH = 200;
export const MAX_ANNOUNCEMENT_BODY_LENGTH = 10_000;
