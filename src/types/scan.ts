export type ScanFormat =
  | 'QR_CODE'
  | 'AZTEC'
  | 'DATA_MATRIX'
  | 'PDF_417'
  | 'EAN_13'
  | 'EAN_8'
  | 'UPC_A'
  | 'UPC_E'
  | 'CODE_128'
  | 'CODE_93'
  | 'CODE_39'
  | 'CODABAR'
  | 'ITF';

export interface ScannedCode {
  format: ScanFormat;
  value: string;
}

export interface ScanRecord extends ScannedCode {
  id: string;
  scannedAt: number;
}

export interface LinkPayload {
  kind: 'link';
  url: string;
  /** Lower case, with the port if the link has one. */
  host: string;
}

export interface WifiPayload {
  kind: 'wifi';
  ssid: string;
  /** Empty for an open network. */
  password: string;
}

export interface QrisPayload {
  kind: 'qris';
  merchantName: string;
  merchantCity: string;
  /** Equal in every code of one merchant. */
  merchantKey: string;
  /** Minor units of rupiah, including the fee. Null when absent or in another currency. */
  amount: number | null;
}

export type ScanPayload =
  LinkPayload | WifiPayload | QrisPayload | { kind: 'uri' } | { kind: 'text' };
