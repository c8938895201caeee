import type { FileMap } from './receipts';

/** Uses the Cache API, because a few photos would fill the localStorage that holds the records. */
export function createBrowserFileMap(cacheName: string): FileMap {
  const cache = caches.open(cacheName);
  return {
    get: async key => (await (await cache).match(`/${key}`))?.text(),
    keys: async () => (await (await cache).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    set: async (key, dataUri) => (await cache).put(`/${key}`, new Response(dataUri)),
    delete: async key => (await cache).delete(`/${key}`),
  };
}
