import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from '../imagePicker';
import { encodeJpeg } from '../jpegEncoder';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('../jpegEncoder', () => ({ encodeJpeg: jest.fn() }));

const PICKED_URI = 'file:///cache/ImagePicker/photo.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: PICKED_URI }] };

let deletedUris;

beforeEach(() => {
  deletedUris = [];
  File.mockImplementation((uri) => ({ exists: true, delete: () => deletedUris.push(uri) }));
  encodeJpeg.mockImplementation(async (uri) => `JPEG of ${uri}`);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);
});

test('a gallery photo is re-encoded, without any permission', async () => {
  const result = await imagePicker.pickImage('gallery');

  expect(result).toEqual({ status: 'picked', base64: `JPEG of ${PICKED_URI}` });
});

test('a camera photo is re-encoded', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  const result = await imagePicker.pickImage('camera');

  expect(result).toEqual({ status: 'picked', base64: `JPEG of ${PICKED_URI}` });
});

test('a refused camera permission is reported', async () => {
  expect(await imagePicker.pickImage('camera')).toEqual({ status: 'denied' });
});

test('a cancelled picker is reported', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage('gallery')).toEqual({ status: 'cancelled' });
});

test("the picker's copy of the photo is deleted", async () => {
  await imagePicker.pickImage('gallery');

  expect(deletedUris).toEqual([PICKED_URI]);
});

test("the picker's copy is deleted if it cannot be decoded", async () => {
  encodeJpeg.mockRejectedValue(new Error('Loading bitmap failed'));

  await expect(imagePicker.pickImage('gallery')).rejects.toThrow('Loading bitmap failed');

  expect(deletedUris).toEqual([PICKED_URI]);
});
