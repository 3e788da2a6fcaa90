export const splitsSchema: string[] = [
  `CREATE TABLE splits (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('equal', 'item')),
    subtotal INTEGER NOT NULL CHECK (subtotal >= 0),
    taxPct REAL NOT NULL CHECK (taxPct BETWEEN 0 AND 100),
    servicePct REAL NOT NULL CHECK (servicePct BETWEEN 0 AND 100),
    tip INTEGER NOT NULL CHECK (tip >= 0),
    deliveryFee INTEGER NOT NULL CHECK (deliveryFee >= 0),
    voucherAmount INTEGER NOT NULL CHECK (voucherAmount >= 0),
    people TEXT NOT NULL CHECK (json_type(people) = 'array'),
    items TEXT NOT NULL CHECK (json_type(items) = 'array'),
    shares TEXT NOT NULL CHECK (json_type(shares) = 'array'),
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX splitsByTime ON splits (createdAt, id)',
];
