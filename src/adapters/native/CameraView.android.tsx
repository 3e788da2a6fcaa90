import type { ReactElement } from 'react';
import {
  useBarcodeScannerOutput,
  type Barcode,
  type BarcodeFormat,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { ScanFormat } from '../../types/scan';
import type { CameraViewProps } from '../camera';
import { BackCamera } from './BackCamera';

const FORMATS: Partial<Record<BarcodeFormat, ScanFormat>> = {
  'qr-code': 'QR_CODE',
  aztec: 'AZTEC',
  'data-matrix': 'DATA_MATRIX',
  'pdf-417': 'PDF_417',
  'ean-13': 'EAN_13',
  'ean-8': 'EAN_8',
  'upc-a': 'UPC_A',
  'upc-e': 'UPC_E',
  'code-128': 'CODE_128',
  'code-93': 'CODE_93',
  'code-39': 'CODE_39',
  codabar: 'CODABAR',
  itf: 'ITF',
};

// A new array would rebuild the output and reconfigure the session.
const BARCODE_FORMATS = Object.keys(FORMATS) as TargetBarcodeFormat[];

export function CameraView({ onDetect, ...cameraProps }: CameraViewProps): ReactElement {
  function handleFrame(barcodes: Barcode[]): void {
    for (const barcode of barcodes) {
      const format = FORMATS[barcode.format];
      if (format && barcode.rawValue) {
        onDetect({ format, value: barcode.rawValue });
      }
    }
  }

  function handleDetectorError(error: Error): void {
    // A frame that was in flight when the camera stopped no longer matters.
    if (cameraProps.isActive) {
      cameraProps.onError(error);
    }
  }

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: handleFrame,
    onError: handleDetectorError,
  });
  return <BackCamera {...cameraProps} output={output} />;
}
