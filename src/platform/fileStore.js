import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Stored paths are relative to the document directory, which moves when iOS updates the app.
const IMAGE_DIRECTORY_NAME = 'images';

export const EXPORT_DIRECTORY_NAME = 'exports';

// The cache directories of export files, and those in which native modules write plaintext files.
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

export function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Resolves with the result of `callback(handle)`, and closes the handle. */
export async function runWithFileHandle(file, mode, callback) {
  const handle = file.open(mode);
  try {
    return await callback(handle);
  } finally {
    handle.close();
  }
}

/** iOS copies each picked document to tmp/<bundle identifier>-Inbox in the app's container. */
function deleteIosInbox() {
  const directory = new Directory(Paths.document.parentDirectory, 'tmp');
  const entries = directory.exists ? directory.list() : [];
  entries.filter((entry) => entry.name.endsWith('-Inbox')).forEach(deleteIfExists);
}

export const fileStore = {
  /** Returns the file's local path. */
  async writeImage(id, bytes) {
    const localPath = `${IMAGE_DIRECTORY_NAME}/${id}`;
    const file = new File(Paths.document, localPath);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return localPath;
  },

  readImage: (localPath) => new File(Paths.document, localPath).bytes(),

  // React Native's Blob cannot hold bytes, but Expo's fetch accepts a File as a form part.
  getUploadPart: async (localPath) => new File(Paths.document, localPath),

  async listImages() {
    const directory = new Directory(Paths.document, IMAGE_DIRECTORY_NAME);
    const files = directory.exists ? directory.list() : [];
    return files.map((file) => `${IMAGE_DIRECTORY_NAME}/${file.name}`);
  },

  deleteImage: async (localPath) => deleteIfExists(new File(Paths.document, localPath)),

  deleteAllImages: async () => deleteIfExists(new Directory(Paths.document, IMAGE_DIRECTORY_NAME)),

  /** Deletes the files that an interrupted operation left in the cache. */
  async deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
    if (Platform.OS === 'ios') deleteIosInbox();
  },
};
