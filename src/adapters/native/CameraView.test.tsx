import { act, render } from '@testing-library/react-native';
import { Camera, useCameraDevice, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { CameraView as AndroidCameraView } from './CameraView.android';
import { CameraView as IosCameraView } from './CameraView.ios';

jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('react-native-vision-camera/src/isScannedObject'),
  Camera: jest.fn(),
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const setTorchMode = jest.fn();
const props = {
  isActive: true,
  isTorchOn: false,
  onDetect: jest.fn(),
  onError: jest.fn(),
  onTorchError: jest.fn(),
};

const getLastArgument = mockFunction => mockFunction.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  setTorchMode.mockResolvedValue();
  useCameraDevice.mockReturnValue({ hasTorch: true });
  Camera.mockImplementation(({ ref }) => {
    ref.current = { controller: { setTorchMode } };
    return null;
  });
});

const SHARED_FORMATS = [
  ['aztec', 'AZTEC'],
  ['data-matrix', 'DATA_MATRIX'],
  ['pdf-417', 'PDF_417'],
  ['ean-13', 'EAN_13'],
  ['ean-8', 'EAN_8'],
  ['upc-e', 'UPC_E'],
  ['code-128', 'CODE_128'],
  ['code-93', 'CODE_93'],
  ['code-39', 'CODE_39'],
  ['codabar', 'CODABAR'],
];

describe.each([
  {
    platform: 'Android',
    CameraView: AndroidCameraView,
    formats: [...SHARED_FORMATS, ['qr-code', 'QR_CODE'], ['upc-a', 'UPC_A'], ['itf', 'ITF']],
    createCode: (format, rawValue) => ({ format, rawValue }),
    emitFrame: codes => getLastArgument(useBarcodeScannerOutput).onBarcodeScanned(codes),
    getRequestedFormats: () => getLastArgument(useBarcodeScannerOutput).barcodeFormats,
  },
  {
    platform: 'iOS',
    CameraView: IosCameraView,
    formats: [
      ...SHARED_FORMATS,
      ['qr', 'QR_CODE'],
      ['interleaved-2-of-5', 'ITF'],
      ['itf-14', 'ITF'],
    ],
    createCode: (type, value) => ({ type, value }),
    emitFrame: codes => getLastArgument(useObjectOutput).onObjectsScanned(codes),
    getRequestedFormats: () => getLastArgument(useObjectOutput).types,
  },
])('$platform', ({ CameraView, formats, createCode, emitFrame, getRequestedFormats }) => {
  test.each(formats)('requests %s and reports it as %s', (nativeFormat, format) => {
    render(<CameraView {...props} />);

    emitFrame([createCode(nativeFormat, '123')]);

    expect(getRequestedFormats()).toContain(nativeFormat);
    expect(props.onDetect).toHaveBeenCalledWith({ format, value: '123' });
  });

  test.each([
    ['no code', []],
    ['an undefined value', [createCode('aztec', undefined)]],
    ['an empty value', [createCode('aztec', '')]],
    ['an unknown format', [createCode('unknown', '123')]],
  ])('ignores a frame with %s', (_title, codes) => {
    render(<CameraView {...props} />);

    emitFrame(codes);

    expect(props.onDetect).not.toHaveBeenCalled();
  });

  test('reports every readable code of a frame', () => {
    render(<CameraView {...props} />);

    emitFrame([undefined, 'first', 'second'].map(value => createCode('aztec', value)));

    expect(props.onDetect.mock.calls).toEqual([
      [{ format: 'AZTEC', value: 'first' }],
      [{ format: 'AZTEC', value: 'second' }],
    ]);
  });

  test('passes the same format array on every render', () => {
    const { rerender } = render(<CameraView {...props} />);
    const initialFormats = getRequestedFormats();

    rerender(<CameraView {...props} isActive={false} />);

    expect(getRequestedFormats()).toBe(initialFormats);
  });

  test('mounts no camera while the device is loading', () => {
    useCameraDevice.mockReturnValue(undefined);

    render(<CameraView {...props} />);

    expect(Camera).not.toHaveBeenCalled();
  });

  test('turns the torch on again after the session restarts', async () => {
    render(<CameraView {...props} isTorchOn />);

    for (const eventName of ['onStarted', 'onStopped', 'onStarted']) {
      await act(async () => getLastArgument(Camera)[eventName]());
    }

    expect(setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  test('reports a torch failure as not fatal', async () => {
    const error = new Error('Torch is unavailable');
    setTorchMode.mockRejectedValue(error);
    render(<CameraView {...props} isTorchOn />);

    await act(async () => getLastArgument(Camera).onStarted());

    expect(props.onTorchError).toHaveBeenCalledWith(error);
    expect(props.onError).not.toHaveBeenCalled();
  });
});

test.each([
  { isActive: true, expectedCount: 1 },
  { isActive: false, expectedCount: 0 },
])(
  'Android reports $expectedCount detector errors when isActive=$isActive',
  ({ isActive, expectedCount }) => {
    render(<AndroidCameraView {...props} isActive={isActive} />);

    getLastArgument(useBarcodeScannerOutput).onError(new Error('Image is already closed'));

    expect(props.onError).toHaveBeenCalledTimes(expectedCount);
  },
);
