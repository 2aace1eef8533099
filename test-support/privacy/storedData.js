import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the content of each of the account's image files on the test server. */
export function readServerImages(accountId) {
  const directory = path.join(process.env.TEST_IMAGE_DIRECTORY, 'accounts', accountId);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames.map((fileName) => readFileSync(path.join(directory, fileName)));
}

/** Returns the content of the preview's SQLite files, its image files and its local storage. */
export async function readDeviceFiles(page) {
  const contents = await page.evaluate(async () => {
    async function readEntry(handle) {
      if (handle.kind === 'file') {
        return [new Uint8Array(await (await handle.getFile()).arrayBuffer())];
      }
      return (await Array.fromAsync(handle.values(), readEntry)).flat();
    }
    const files = await readEntry(await navigator.storage.getDirectory());
    return [...files, JSON.stringify(localStorage)];
  });
  return contents.map((content) => Buffer.from(content));
}
