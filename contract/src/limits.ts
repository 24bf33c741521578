export const FREE_CHECK_LIMIT = 5;
export const CHECKS_PER_INSTALL_PER_HOUR = 30;

/** Text lengths are counted in UTF-16 code units. */
export const MAX_TEXT_LENGTH = 5000;
export const MAX_LINK_LENGTH = 5000;
export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 3000;

export const MAX_IMAGE_SIDE_PIXELS = 1600;
export const MAX_IMAGE_BYTES = 1.5 * 1024 * 1024;

export const MAX_LIST_ITEM_COUNT = 6;
export const MAX_LIST_ITEM_LENGTH = 199;

export const MAX_EVENTS_PER_BATCH = 50;
export const EVENT_RETENTION_DAYS = 180;
