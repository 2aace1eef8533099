/** A download stands in for the share sheet. */
export const sharing = {
  async shareJsonFile(name, writeContent) {
    const parts = [];
    await writeContent(async (bytes) => parts.push(bytes));
    const href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
};
