export const splitsSchema: string[] = [
  // expenseId has no foreign key, so that undoing the expense's deletion restores the link.
  `CREATE TABLE splits (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) <= 60),
    mode TEXT NOT NULL CHECK (mode IN ('equal', 'item')),
    subtotal INTEGER NOT NULL CHECK (subtotal BETWEEN 1 AND 99999999999900),
    taxPct REAL NOT NULL CHECK (taxPct BETWEEN 0 AND 100),
    servicePct REAL NOT NULL CHECK (servicePct BETWEEN 0 AND 100),
    tip INTEGER NOT NULL CHECK (tip BETWEEN 0 AND 99999999999900),
    deliveryFee INTEGER NOT NULL CHECK (deliveryFee BETWEEN 0 AND 99999999999900),
    voucherAmount INTEGER NOT NULL CHECK (voucherAmount BETWEEN 0 AND 99999999999900),
    decimals INTEGER NOT NULL CHECK (decimals IN (0, 2)),
    people TEXT NOT NULL CHECK (json_array_length(people) BETWEEN 2 AND 20),
    items TEXT NOT NULL CHECK (json_type(items) = 'array'),
    shares TEXT NOT NULL CHECK (json_array_length(shares) = json_array_length(people)),
    expenseId TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX splitsByTime ON splits (createdAt, id)',
];
