export const CREATE_CHANGE_TRACKING = `
  CREATE TABLE changeCounter (lastSequence INTEGER NOT NULL) STRICT;
  INSERT INTO changeCounter VALUES (0);

  CREATE TABLE tombstones (
    tableName TEXT NOT NULL,
    recordId TEXT NOT NULL,
    deletedAt INTEGER NOT NULL,
    changeSequence INTEGER NOT NULL,
    PRIMARY KEY (tableName, recordId)
  ) STRICT;
  CREATE INDEX tombstonesByChangeSequence ON tombstones (changeSequence);
`;
