export const scansSchema: string[] = [
  `CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    format TEXT NOT NULL CHECK (format IN (
      'QR_CODE', 'AZTEC', 'DATA_MATRIX', 'PDF_417', 'EAN_13', 'EAN_8', 'UPC_A', 'UPC_E',
      'CODE_128', 'CODE_93', 'CODE_39', 'CODABAR', 'ITF'
    )),
    value TEXT NOT NULL,
    scannedAt INTEGER NOT NULL CHECK (scannedAt >= 0)
  ) STRICT`,
];
