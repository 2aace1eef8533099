import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { deleteIfExists } from './fileStore';
import { encodeJpeg } from './jpegEncoder';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: false };

function deleteFile(uri) {
  deleteIfExists(new File(uri));
}

export const imagePicker = {
  /**
   * @param {'camera' | 'gallery'} source The system's photo picker needs no permission.
   * @returns {Promise<{status: 'picked' | 'cancelled' | 'denied', base64?: string}>}
   */
  async pickImage(source) {
    const isCamera = source === 'camera';
    if (isCamera && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker = isCamera
      ? ImagePicker.launchCameraAsync
      : ImagePicker.launchImageLibraryAsync;
    const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
    if (canceled) return { status: 'cancelled' };
    try {
      return { status: 'picked', base64: await encodeJpeg(assets[0].uri, deleteFile) };
    } finally {
      deleteFile(assets[0].uri);
    }
  },
};
