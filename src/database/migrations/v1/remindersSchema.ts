export const remindersSchema: string[] = [
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    fireAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'fired', 'disabled')),
    noteId TEXT REFERENCES notes (id) ON DELETE SET NULL,
    notificationId TEXT,
    billAmount INTEGER CHECK (billAmount BETWEEN 1 AND 99999999999900),
    billCategoryId TEXT REFERENCES categories (id),
    billWalletId TEXT REFERENCES wallets (id) ON DELETE SET NULL
  ) STRICT`,
];
