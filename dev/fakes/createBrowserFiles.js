const CACHE_NAME_KEY = 'preview.fileCacheName';

function openTabCache() {
  if (!sessionStorage.getItem(CACHE_NAME_KEY)) {
    sessionStorage.setItem(CACHE_NAME_KEY, `downloads-${crypto.randomUUID()}`);
  }
  return caches.open(sessionStorage.getItem(CACHE_NAME_KEY));
}

function readBlob(response, onProgress) {
  let byteCount = 0;
  const byteCounter = new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      onProgress?.(byteCount);
      controller.enqueue(chunk);
    },
  });
  const { body, headers } = response;
  return new Response(body.pipeThrough(byteCounter), { headers }).blob();
}

/** The interface of src/services/files.js on Cache Storage, which outlasts a reload. */
export function createBrowserFiles(network) {
  const objectUrls = new Map();
  let cache = null;

  return {
    /** Must resolve before the app starts, because getUri is synchronous. */
    async restoreFiles() {
      cache = await openTabCache();
      for (const request of await cache.keys()) {
        const blob = await (await cache.match(request)).blob();
        objectUrls.set(request.url.split('/').pop(), URL.createObjectURL(blob));
      }
    },

    getUri: fileName => objectUrls.get(fileName),
    hasFile: async fileName => objectUrls.has(fileName),
    listFileNames: async () => [...objectUrls.keys()],

    async getFreeBytes() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    async downloadFile({ url, fileName, signal, onProgress }) {
      const response = await network.fetch(url, { signal });
      if (!response.ok) {
        throw new Error(`${url} returned ${response.status}.`);
      }
      const blob = await readBlob(response, onProgress);
      await cache.put(`/${fileName}`, new Response(blob));
      objectUrls.set(fileName, URL.createObjectURL(blob));
      return blob.size;
    },

    async removeFile(fileName) {
      URL.revokeObjectURL(objectUrls.get(fileName));
      objectUrls.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
  };
}
