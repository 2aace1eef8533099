import { Blob } from 'node:buffer';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function createNodeFileStore(deviceDirectory) {
  const imageDirectory = path.join(deviceDirectory, 'images');

  async function readImage(localPath) {
    return new Uint8Array(await readFile(path.join(imageDirectory, localPath)));
  }

  return {
    async writeImage(id, bytes) {
      await mkdir(imageDirectory, { recursive: true });
      await writeFile(path.join(imageDirectory, id), bytes);
      return id;
    },
    readImage,
    getUploadPart: async (localPath) => new Blob([await readImage(localPath)]),
    listImages: async () => (existsSync(imageDirectory) ? readdir(imageDirectory) : []),
    deleteImage: (localPath) => rm(path.join(imageDirectory, localPath)),
    deleteAllImages: () => rm(imageDirectory, { recursive: true, force: true }),
    deleteTemporaryFiles: () =>
      rm(path.join(deviceDirectory, 'cache'), { recursive: true, force: true }),
  };
}
