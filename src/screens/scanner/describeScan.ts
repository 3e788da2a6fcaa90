import type { TFunction } from 'i18next';
import { formatMinorUnits, type MoneyFormat } from '../../domain/numberFormat';
import { PALETTE } from '../../domain/palette';
import { parseScanPayload } from '../../domain/scanPayload';
import type { IconName } from '../../types/icon';
import type { ScanFormat, ScannedCode, ScanPayload } from '../../types/scan';

/** Names of standards, which are the same in every language. */
const BARCODE_NAMES: Record<Exclude<ScanFormat, 'QR_CODE'>, string> = {
  AZTEC: 'Aztec',
  DATA_MATRIX: 'Data Matrix',
  PDF_417: 'PDF417',
  EAN_13: 'EAN-13',
  EAN_8: 'EAN-8',
  UPC_A: 'UPC-A',
  UPC_E: 'UPC-E',
  CODE_128: 'Code 128',
  CODE_93: 'Code 93',
  CODE_39: 'Code 39',
  CODABAR: 'Codabar',
  ITF: 'ITF',
};

const PRODUCT_FORMATS: ScanFormat[] = ['EAN_13', 'EAN_8', 'UPC_A', 'UPC_E'];

const APPEARANCES = {
  link: { icon: 'globe-outline', tint: PALETTE.blue },
  wifi: { icon: 'wifi', tint: PALETTE.teal },
  qris: { icon: 'storefront', tint: PALETTE.green },
  uri: { icon: 'link', tint: PALETTE.grey },
  text: { icon: 'text', tint: PALETTE.violet },
  product: { icon: 'barcode-outline', tint: PALETTE.orange },
} as const;

export interface ScanDescription {
  payload: ScanPayload;
  icon: IconName;
  tint: string;
  /** The host, network or merchant, where the payload has one. */
  name: string | undefined;
  kindLabel: string;
  formatLabel: string;
  amountText: string | undefined;
}

function getPayloadName(payload: ScanPayload): string | undefined {
  switch (payload.kind) {
    case 'link':
      return payload.host;
    case 'wifi':
      return payload.ssid;
    case 'qris':
      return payload.merchantName;
    default:
      return undefined;
  }
}

export function describeScan(
  { format, value }: ScannedCode,
  moneyFormat: MoneyFormat,
  t: TFunction,
): ScanDescription {
  const payload = parseScanPayload(value);
  const kind = PRODUCT_FORMATS.includes(format) ? 'product' : payload.kind;
  return {
    ...APPEARANCES[kind],
    payload,
    name: getPayloadName(payload),
    kindLabel: t(`scanner.kinds.${kind}`),
    formatLabel: format === 'QR_CODE' ? t('scanner.qrCode') : BARCODE_NAMES[format],
    // A QRIS amount is rupiah, whatever the app's currency symbol is.
    amountText:
      payload.kind === 'qris' && payload.amount !== null
        ? formatMinorUnits(payload.amount, { ...moneyFormat, currencySymbol: 'Rp' })
        : undefined,
  };
}
