export const MAX_HOME_DAY_LIMIT = 366;
