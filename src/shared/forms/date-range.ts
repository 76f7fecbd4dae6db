/** The default range of date and month fields. */
export const EARLIEST_DATE = "1960-01-01";
export const LATEST_DATE = "2099-12-31";
