export const settingsSchema: string[] = [
  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    currencySymbol TEXT NOT NULL CHECK (length(currencySymbol) BETWEEN 1 AND 5),
    decimals INTEGER NOT NULL CHECK (decimals IN (0, 2)),
    lockEnabled INTEGER NOT NULL CHECK (lockEnabled IN (0, 1)),
    language TEXT NOT NULL CHECK (language IN ('id', 'en')),
    monthStartDay INTEGER NOT NULL CHECK (monthStartDay BETWEEN 1 AND 28),
    lastBackupAt INTEGER
  ) STRICT`,
];
