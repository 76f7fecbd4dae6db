/** Largest amount that any field accepts, in rupees. */
export const MAX_AMOUNT = 1e10;
/** Largest figure that any result may reach, in rupees. */
export const MAX_RESULT_AMOUNT = 1e13;
/** Largest yearly rate, in percent. */
export const MAX_RATE = 50;

export const MAX_LOAN_MONTHS = 480;
/** Prepayments and rate changes together, on one loan. */
export const MAX_LOAN_EVENT_COUNT = 500;

export const MAX_PROFILE_COUNT = 50;
export const MAX_ACCOUNT_COUNT = 1000;
/** Profile and account names, in characters. */
export const MAX_NAME_LENGTH = 40;
