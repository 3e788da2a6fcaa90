import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { ScanFormat, ScannedCode } from '../../src/types/scan';

const FORMATS: Record<string, ScanFormat> = {
  QRCode: 'QR_CODE',
  Aztec: 'AZTEC',
  DataMatrix: 'DATA_MATRIX',
  PDF417: 'PDF_417',
  EAN13: 'EAN_13',
  ISBN: 'EAN_13',
  EAN8: 'EAN_8',
  UPCA: 'UPC_A',
  UPCE: 'UPC_E',
  Code128: 'CODE_128',
  Code93: 'CODE_93',
  Code39: 'CODE_39',
  Codabar: 'CODABAR',
  ITF: 'ITF',
};

// By default the library downloads its wasm file from a CDN.
const overrides = { locateFile: () => wasmUrl };

export async function decodeImage(image: Blob): Promise<ScannedCode | null> {
  const { prepareZXingModule, readBarcodes } = await import('zxing-wasm/reader');
  prepareZXingModule({ overrides });
  const [result] = await readBarcodes(image, { textMode: 'Plain', maxNumberOfSymbols: 1 });
  if (!result?.isValid) {
    return null;
  }
  const format = FORMATS[result.format] ?? FORMATS[result.symbology];
  return format ? { format, value: result.text } : null;
}
