import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '@/services/photoPicker/types';

// Every JavaScript runtime in use has atob, but React Native's types omit it.
declare function atob(base64: string): string;

const ONE_PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR42mN4tGoaAASUAiPOvwEEAAAAAElFTkSuQmCC';

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets the result of every later pick. The default is a valid PNG. */
  setResult: (result: PhotoPickerResult) => void;
}

function createSamplePhoto(): PickedPhoto {
  const bytes = Uint8Array.from(atob(ONE_PIXEL_PNG_BASE64), (character) => character.charCodeAt(0));
  return {
    previewUri: `data:image/png;base64,${ONE_PIXEL_PNG_BASE64}`,
    // @ts-expect-error React Native's Blob takes no bytes, but those of Node.js and browsers do.
    formDataValue: new Blob([bytes], { type: 'image/png' }),
  };
}

export function createFakePhotoPicker(): FakePhotoPicker {
  let result: PhotoPickerResult | undefined;
  return {
    pickPhoto: () => Promise.resolve(result ?? { status: 'picked', photo: createSamplePhoto() }),
    clearPickedPhotos: () => Promise.resolve(),
    setResult: (nextResult) => {
      result = nextResult;
    },
  };
}
