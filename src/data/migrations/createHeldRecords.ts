/** Pulled records that this version of the app cannot read. */
export const CREATE_HELD_RECORDS = `
  CREATE TABLE heldRecords (
    tableName TEXT NOT NULL,
    id TEXT NOT NULL,
    formatVersion INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    content TEXT,
    PRIMARY KEY (tableName, id)
  ) STRICT;
`;
