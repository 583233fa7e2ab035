export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_MESSAGE_LENGTH = 8_000;
export const MAX_SUPPORT_MESSAGE_LENGTH = 5_000;
export const MAX_ROWS_PER_SAVE = 100;
