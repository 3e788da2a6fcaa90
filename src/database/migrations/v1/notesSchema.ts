export const notesSchema: string[] = [
  // The long columns come last, so that reading the short ones follows no overflow page.
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    isChecklist INTEGER NOT NULL CHECK (isChecklist IN (0, 1)),
    pinned INTEGER NOT NULL CHECK (pinned IN (0, 1)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER,
    title TEXT NOT NULL CHECK (length(title) <= 200),
    items TEXT NOT NULL CHECK (json_type(items) = 'array' AND json_array_length(items) <= 500),
    body TEXT NOT NULL CHECK (length(body) <= 100000),
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX notesByOrder ON notes (pinned, updatedAt, id, searchText) WHERE deletedAt IS NULL',
  'CREATE INDEX notesByDeletion ON notes (deletedAt, id) WHERE deletedAt IS NOT NULL',
];
