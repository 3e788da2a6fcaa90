import type { ReactElement } from 'react';
import {
  isScannedCode,
  useObjectOutput,
  type ScannedObject,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { ScanFormat } from '../../types/scan';
import type { CameraViewProps } from '../camera';
import { BackCamera } from './BackCamera';

const FORMATS: Partial<Record<ScannedObjectType, ScanFormat>> = {
  qr: 'QR_CODE',
  aztec: 'AZTEC',
  'data-matrix': 'DATA_MATRIX',
  'pdf-417': 'PDF_417',
  'ean-13': 'EAN_13',
  'ean-8': 'EAN_8',
  'upc-e': 'UPC_E',
  'code-128': 'CODE_128',
  'code-93': 'CODE_93',
  'code-39': 'CODE_39',
  codabar: 'CODABAR',
  'interleaved-2-of-5': 'ITF',
  'itf-14': 'ITF',
};

// A new array would rebuild the output and reconfigure the session.
const OBJECT_TYPES = Object.keys(FORMATS) as ScannedObjectType[];

export function CameraView({ onDetect, ...cameraProps }: CameraViewProps): ReactElement {
  function handleFrame(objects: ScannedObject[]): void {
    for (const { type, value } of objects.filter(isScannedCode)) {
      const format = FORMATS[type];
      if (format && value) {
        onDetect({ format, value });
      }
    }
  }

  const output = useObjectOutput({ types: OBJECT_TYPES, onObjectsScanned: handleFrame });
  return <BackCamera {...cameraProps} output={output} />;
}
