export const walletSchema: string[] = [
  `CREATE TABLE wallets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    nameKey TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('cash', 'bank', 'savings', 'ewallet')),
    openingBalance INTEGER NOT NULL CHECK (abs(openingBalance) <= 99999999999900),
    color TEXT NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 24),
    nameKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('income', 'expense')),
    color TEXT NOT NULL,
    icon TEXT NOT NULL,
    starterKey TEXT UNIQUE,
    hasCustomName INTEGER NOT NULL CHECK (hasCustomName IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    UNIQUE (kind, nameKey)
  ) STRICT`,

  // billReminderId has no foreign key, so that undoing a reminder's deletion finds its payments.
  `CREATE TABLE transactions (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('income', 'expense', 'transfer')),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 99999999999900),
    walletId TEXT NOT NULL REFERENCES wallets (id),
    toWalletId TEXT REFERENCES wallets (id) CHECK (toWalletId <> walletId),
    categoryId TEXT REFERENCES categories (id),
    occurredAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    localOccurredAt INTEGER NOT NULL CHECK (localOccurredAt = occurredAt + utcOffsetMinutes * 60000),
    note TEXT NOT NULL CHECK (length(note) <= 200),
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    feeForTransferId TEXT REFERENCES transactions (id) ON DELETE CASCADE,
    billReminderId TEXT,
    billDueDate TEXT,
    CHECK ((type = 'transfer') = (toWalletId IS NOT NULL)),
    CHECK ((type = 'transfer') = (categoryId IS NULL)),
    CHECK ((billReminderId IS NULL) = (billDueDate IS NULL))
  ) STRICT`,
  'CREATE INDEX transactionsByWallet ON transactions (walletId, type, amount)',
  `CREATE INDEX transactionsByDestination ON transactions (toWalletId, amount)
    WHERE toWalletId IS NOT NULL`,
  'CREATE INDEX transactionsByPeriod ON transactions (type, localOccurredAt, categoryId, amount)',
  // Covers every history filter, so that one with few matches never reads the table row by row.
  `CREATE INDEX transactionsByTime ON transactions
    (localOccurredAt, id, type, amount, walletId, toWalletId, categoryId, searchText)`,
  `CREATE UNIQUE INDEX transactionsByTransfer ON transactions (feeForTransferId)
    WHERE feeForTransferId IS NOT NULL`,
  `CREATE UNIQUE INDEX transactionsByBill ON transactions (billReminderId, billDueDate)
    WHERE billReminderId IS NOT NULL`,

  `CREATE TABLE merchants (
    id TEXT PRIMARY KEY,
    categoryId TEXT NOT NULL REFERENCES categories (id),
    walletId TEXT REFERENCES wallets (id) ON DELETE SET NULL
  ) STRICT`,
];
