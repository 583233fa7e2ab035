import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { PhotoPicker, PhotoPickerResult, PhotoSource } from './types';

// The picker names each copy with a UUID, after a prefix on Android.
const PICKED_FILE_PATTERN = /^(rn_image_picker_lib_temp_)?[\da-f-]{36}\./i;

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  // A quality below 1 also makes iOS convert HEIC to JPEG.
  quality: 0.8,
};

/** iOS shows a black viewfinder without the permission. Android's camera app needs none. */
async function getIsCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === 'blocked';
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickerResult> {
  if (source === 'camera' && (await getIsCameraBlocked())) {
    return { status: 'denied' };
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets, didCancel, errorCode } = await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const { uri, type = 'image/jpeg' } = assets?.[0] ?? {};
  if (!uri) {
    return { status: errorCode === 'permission' ? 'denied' : 'unavailable' };
  }
  return {
    status: 'picked',
    photo: { previewUri: uri, formDataValue: { uri, name: 'photo', type } },
  };
}

async function clearPickedPhotos(): Promise<void> {
  const { CacheDir, DocumentDir } = BlobUtil.fs.dirs;
  const directory = Platform.OS === 'ios' ? `${DocumentDir}/../tmp` : CacheDir;
  const fileNames = await BlobUtil.fs.ls(directory);
  await Promise.all(
    fileNames
      .filter((fileName) => PICKED_FILE_PATTERN.test(fileName))
      .map((fileName) => BlobUtil.fs.unlink(`${directory}/${fileName}`))
  );
}

export const nativePhotoPicker: PhotoPicker = { pickPhoto, clearPickedPhotos };
