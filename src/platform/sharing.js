import { delay } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteIfExists, EXPORT_DIRECTORY_NAME, runWithFileHandle } from './fileStore';
import { logError } from '../lib/logging';

// On Android, shareAsync can resolve before the receiving app has read the file.
const ANDROID_DELETION_DELAY_MS = 30 * 60_000;

export const sharing = {
  /** Creates a file with `writeContent(writeBytes)`, opens the share sheet, then deletes the file. */
  async shareJsonFile(name, writeContent) {
    // One directory per file, because a receiver can still be reading an earlier one of this name.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
    const deleteDirectory = () => deleteIfExists(directory);
    const file = new File(directory, name);
    try {
      file.create({ intermediates: true });
      await runWithFileHandle(file, FileMode.WriteOnly, (handle) =>
        writeContent(async (bytes) => handle.writeBytes(bytes)),
      );
      await shareAsync(file.uri, { mimeType: 'application/json' });
    } catch (error) {
      deleteDirectory();
      throw error;
    }
    if (Platform.OS === 'android') {
      delay(ANDROID_DELETION_DELAY_MS).then(deleteDirectory).catch(logError);
    } else {
      deleteDirectory();
    }
  },
};
