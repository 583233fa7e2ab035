export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A JPEG or PNG that `Image` can show. */
  previewUri: string;
  /** The value for `FormData.append`. */
  formDataValue: Blob | { uri: string; name: string; type: string };
}

export type PhotoPickerResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickerResult>;
  /** Deletes the copies that `pickPhoto` left in the temporary directory. */
  clearPickedPhotos: () => Promise<void>;
}
