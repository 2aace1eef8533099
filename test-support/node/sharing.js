import { mkdtemp, open } from 'node:fs/promises';
import path from 'node:path';

/** Saves each shared file below `deviceDirectory`, and lists it in `sharedPaths`. */
export function createNodeSharing(deviceDirectory) {
  const sharedPaths = [];
  return {
    sharedPaths,
    async shareJsonFile(name, writeContent) {
      const filePath = path.join(await mkdtemp(path.join(deviceDirectory, 'shared-')), name);
      const handle = await open(filePath, 'w');
      try {
        await writeContent((bytes) => handle.writeFile(bytes));
      } finally {
        await handle.close();
      }
      sharedPaths.push(filePath);
    },
  };
}
