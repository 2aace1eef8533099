import { chooseFile } from './fileChooser';
import { encodeJpeg } from '../../src/platform/jpegEncoder';

export const imagePicker = {
  isCameraDenied: false,

  async pickImage(source) {
    if (source === 'camera' && imagePicker.isCameraDenied) return { status: 'denied' };
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };
    const uri = URL.createObjectURL(file);
    try {
      return { status: 'picked', base64: await encodeJpeg(uri, URL.revokeObjectURL) };
    } finally {
      URL.revokeObjectURL(uri);
    }
  },
};
