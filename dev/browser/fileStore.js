/** Keeps encrypted images in the browser's origin-private file system. */

async function openImageDirectory() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('images', { create: true });
}

async function openFile(localPath) {
  const directory = await openImageDirectory();
  return (await directory.getFileHandle(localPath)).getFile();
}

export const fileStore = {
  async writeImage(id, bytes) {
    const directory = await openImageDirectory();
    const stream = await (await directory.getFileHandle(id, { create: true })).createWritable();
    await stream.write(bytes);
    await stream.close();
    return id;
  },
  readImage: async (localPath) => new Uint8Array(await (await openFile(localPath)).arrayBuffer()),
  getUploadPart: openFile,
  listImages: async () => Array.fromAsync((await openImageDirectory()).keys()),
  deleteImage: async (localPath) => (await openImageDirectory()).removeEntry(localPath),
  async deleteAllImages() {
    for (const localPath of await fileStore.listImages()) await fileStore.deleteImage(localPath);
  },
  // The browser's pickers write no files.
  async deleteTemporaryFiles() {},
};
