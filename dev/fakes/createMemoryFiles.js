/** The interface of src/services/files.js in memory. It fetches through network. */
export function createMemoryFiles(network) {
  const disk = {
    directoryPath: '/container-1/downloads',
    freeBytes: Infinity,
    contentsByName: new Map(),
  };

  return {
    getUri: fileName => `file://${disk.directoryPath}/${fileName}`,
    hasFile: async fileName => disk.contentsByName.has(fileName),
    getFreeBytes: async () => disk.freeBytes,
    listFileNames: async () => [...disk.contentsByName.keys()],

    async downloadFile({ url, fileName, signal, onProgress }) {
      const response = await network.fetch(url, { signal });
      const contents = await response.arrayBuffer();
      if (!response.ok) {
        throw new Error(`${url} returned ${response.status}.`);
      }
      disk.contentsByName.set(fileName, contents);
      onProgress?.(contents.byteLength);
      return contents.byteLength;
    },

    async removeFile(fileName) {
      disk.contentsByName.delete(fileName);
    },

    /** For tests. */
    disk,
  };
}
