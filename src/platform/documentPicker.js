import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteIfExists, runWithFileHandle } from './fileStore';

const PICKER_OPTIONS = {
  // Providers disagree on the types of .csv and .tsv files, so a filter would hide valid ones.
  type: '*/*',
  // iOS always returns a copy in the app's inbox. With a second copy, that one would not be deleted.
  copyToCacheDirectory: Platform.OS === 'android',
};

export const documentPicker = {
  /**
   * Resolves with the result of `readFile({name, size, readBytes})`, or with null if the learner
   * closes the picker. The app's copy of the file, which can be plaintext, is deleted afterwards.
   */
  async readPickedFile(readFile) {
    const { canceled, assets } = await getDocumentAsync(PICKER_OPTIONS);
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const file = new File(uri);
    try {
      return await runWithFileHandle(file, FileMode.ReadOnly, (handle) =>
        readFile({
          name,
          // The asset's own size is null if an Android provider does not report one.
          size: handle.size,
          async readBytes(offset, length) {
            handle.offset = offset;
            return handle.readBytes(length);
          },
        }),
      );
    } finally {
      deleteIfExists(file);
    }
  },
};
