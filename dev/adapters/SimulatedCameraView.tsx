import { useEffect, useState, type ChangeEvent, type ReactElement } from 'react';
import type { CameraViewProps } from '../../src/adapters/camera';
import type { ScanFormat } from '../../src/types/scan';
import { decodeImage } from './decodeImage';
import './SimulatedCameraView.css';

const FORMATS_BY_DIGIT_COUNT: Record<number, ScanFormat> = {
  8: 'EAN_8',
  12: 'UPC_A',
  13: 'EAN_13',
};

/** Replaces the live picture: it detects a typed value, or the code in a chosen image. */
export function SimulatedCameraView({
  isActive,
  isTorchOn,
  onDetect,
}: Pick<CameraViewProps, 'isActive' | 'isTorchOn' | 'onDetect'>): ReactElement {
  const [value, setValue] = useState('');
  const [imageUrl, setImageUrl] = useState('');
  const [isImageUnreadable, setIsImageUnreadable] = useState(false);

  useEffect(() => () => URL.revokeObjectURL(imageUrl), [imageUrl]);

  function detectTypedValue(): void {
    if (value !== '') {
      const productFormat = /^\d+$/.test(value) ? FORMATS_BY_DIGIT_COUNT[value.length] : undefined;
      setValue('');
      setImageUrl('');
      setIsImageUnreadable(false);
      onDetect({ format: productFormat ?? 'QR_CODE', value });
    }
  }

  async function handleImageChange({
    target: input,
  }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const image = input.files?.[0];
    if (image) {
      input.value = '';
      setImageUrl(URL.createObjectURL(image));
      const code = await decodeImage(image);
      setIsImageUnreadable(code === null);
      if (code) {
        onDetect(code);
      }
    }
  }

  return (
    <div className="camera" data-torch={isActive && isTorchOn}>
      {imageUrl && <img src={imageUrl} alt="" />}
      <fieldset disabled={!isActive}>
        {isImageUnreadable && <output>No code found</output>}
        <input
          aria-label="Simulated code"
          placeholder="Type a code"
          value={value}
          onChange={event => setValue(event.target.value)}
          onKeyUp={event => event.key === 'Enter' && detectTypedValue()}
        />
        <button onClick={detectTypedValue}>Detect</button>
        <label>
          Image…
          <input
            type="file"
            accept="image/png, image/jpeg"
            aria-label="Simulated image"
            onChange={handleImageChange}
          />
        </label>
      </fieldset>
    </div>
  );
}
