/** Completes a condition on a column. Its parameter is a JSON array, which can have any length. */
export const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';
