export const PATH_COUNT = 10_000;

/** Paths in the Plan Editor's live estimate. */
export const ESTIMATE_PATH_COUNT = 1_000;

export const SUSTAINABLE_SUCCESS_RATE = 0.85;

/** A plan below this rate gets fixes. */
export const TARGET_SUCCESS_RATE = 0.8;

export const MAXIMUM_MONTHLY_SPEND = 10_000_000;

export const MAXIMUM_FIX_RETIRE_AGE = 80;
