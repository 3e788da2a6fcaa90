export const remindersSchema: string[] = [
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    fireAt INTEGER NOT NULL CHECK (abs(fireAt) < 253402300800000),
    utcOffsetMinutes INTEGER NOT NULL CHECK (abs(utcOffsetMinutes) <= 1440),
    repeat TEXT NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
    enabled INTEGER NOT NULL CHECK (enabled = (state <> 'disabled')),
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'fired', 'disabled')),
    isAwaitingPermission INTEGER NOT NULL DEFAULT 0 CHECK (isAwaitingPermission IN (0, 1)),
    snoozedUntil INTEGER CHECK (abs(snoozedUntil) < 253402300800000),
    noteId TEXT REFERENCES notes (id) ON DELETE SET NULL,
    notificationId TEXT,
    billAmount INTEGER CHECK (billAmount BETWEEN 1 AND 99999999999900),
    billCategoryId TEXT REFERENCES categories (id),
    billWalletId TEXT REFERENCES wallets (id) ON DELETE SET NULL,
    billStartDate TEXT CHECK (billStartDate IS date(billStartDate)),
    billCarriedDates TEXT NOT NULL DEFAULT '[]' CHECK (json_type(billCarriedDates) = 'array'),
    CHECK (state <> 'fired' OR repeat = 'none'),
    CHECK ((billAmount IS NULL) = (billStartDate IS NULL))
  ) STRICT`,
  'CREATE INDEX remindersByTime ON reminders (fireAt, id)',
  'CREATE INDEX remindersByNote ON reminders (noteId) WHERE noteId IS NOT NULL',

  `CREATE TABLE billSkips (
    reminderId TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    dueDate TEXT NOT NULL CHECK (dueDate IS date(dueDate)),
    PRIMARY KEY (reminderId, dueDate)
  ) STRICT`,
];
