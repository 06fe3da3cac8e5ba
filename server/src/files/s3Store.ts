import { Readable } from 'node:stream';
import pMap from 'p-map';
import type { ByteStore } from './fileStore';
import { createS3Requests, textsOf, type S3Settings } from './s3Requests';

export function createS3Store(settings: S3Settings): ByteStore {
  const request = createS3Requests(settings);

  async function remove(storageKey: string): Promise<void> {
    await (await request('DELETE', storageKey)).arrayBuffer();
  }

  async function* listKeys(prefix: string): AsyncGenerator<string> {
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    for (;;) {
      const page = await (await request('GET', `?${query}`)).text();
      const keys = textsOf('Key', page);
      yield* keys;
      const last = keys.at(-1);
      if (!last || !textsOf('IsTruncated', page).includes('true')) {
        return;
      }
      query.set('start-after', last);
    }
  }

  return {
    location: settings.bucketUrl,
    async write(storageKey, bytes) {
      await (await request('PUT', storageKey, bytes)).arrayBuffer();
    },
    read: async storageKey =>
      Buffer.from(await (await request('GET', storageKey)).arrayBuffer()),
    async stream(storageKey) {
      const { body } = await request('GET', storageKey);
      return body ? Readable.fromWeb(body) : Readable.from([]);
    },
    remove,
    async removeAllOf(agencyId) {
      await pMap(listKeys(`${agencyId}/`), remove, { concurrency: 8 });
    },
  };
}
