export const notesSchema: string[] = [
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    isChecklist INTEGER NOT NULL CHECK (isChecklist IN (0, 1)),
    items TEXT NOT NULL CHECK (json_type(items) = 'array'),
    pinned INTEGER NOT NULL CHECK (pinned IN (0, 1)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX notesByOrder ON notes (pinned, updatedAt, id, searchText) WHERE deletedAt IS NULL',
  'CREATE INDEX notesByDeletion ON notes (deletedAt, id) WHERE deletedAt IS NOT NULL',
];
