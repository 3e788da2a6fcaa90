export const scansSchema: string[] = [
  `CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    format TEXT NOT NULL,
    value TEXT NOT NULL,
    scannedAt INTEGER NOT NULL
  ) STRICT`,
];
