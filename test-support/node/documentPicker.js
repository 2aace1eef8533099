import { open } from 'node:fs/promises';
import path from 'node:path';

/** The learner picks the file at `filePath`, or closes the picker if it is null. */
export function createNodeDocumentPicker() {
  const documentPicker = {
    filePath: null,
    async readPickedFile(readFile) {
      if (!documentPicker.filePath) return null;
      const handle = await open(documentPicker.filePath);
      try {
        return await readFile({
          name: path.basename(documentPicker.filePath),
          size: (await handle.stat()).size,
          async readBytes(offset, length) {
            const bytes = new Uint8Array(length);
            const { bytesRead } = await handle.read(bytes, 0, length, offset);
            return bytes.subarray(0, bytesRead);
          },
        });
      } finally {
        await handle.close();
      }
    },
  };
  return documentPicker;
}
