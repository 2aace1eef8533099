import { chooseFile } from './fileChooser';

export const documentPicker = {
  async readPickedFile(readFile) {
    const file = await chooseFile();
    if (!file) return null;
    return readFile({
      name: file.name,
      size: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    });
  },
};
