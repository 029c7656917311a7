import { del, entries, set } from 'idb-keyval';

import { createFakeFileStore, type FakeFileStore } from '../../test/fakes/createFakeFileStore';
import {
  createFakeKeyValueStore,
  type FakeKeyValueStore,
} from '../../test/fakes/createFakeKeyValueStore';

/** Returns a map that calls `onChange` after each write, with an undefined value for a removal. */
function createObservedMap<Value>(
  initialEntries: [string, Value][],
  onChange: (key: string, value?: Value) => void,
): Map<string, Value> {
  const map = new Map(initialEntries);
  map.set = (key, value) => {
    onChange(key, value);
    return Map.prototype.set.call(map, key, value);
  };
  map.delete = (key) => {
    onChange(key);
    return Map.prototype.delete.call(map, key);
  };
  map.clear = () => [...map.keys()].forEach((key) => map.delete(key));
  return map;
}

export function createBrowserKeyValueStore(keyPrefix: string): FakeKeyValueStore {
  const storedEntries = Object.entries<string>(localStorage)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([key, value]): [string, string] => [key.slice(keyPrefix.length), value]);
  return createFakeKeyValueStore(
    createObservedMap(storedEntries, (key, value) => {
      if (value === undefined) localStorage.removeItem(keyPrefix + key);
      else localStorage.setItem(keyPrefix + key, value);
    }),
  );
}

export function createObjectUrl(content: Uint8Array, mimeType: string): string {
  return URL.createObjectURL(new Blob([Uint8Array.from(content)], { type: mimeType }));
}

export async function createBrowserFileStore(): Promise<FakeFileStore> {
  const files = createObservedMap(await entries<string, Uint8Array>(), (uri, content) => {
    void (content === undefined ? del(uri) : set(uri, content));
  });
  const imageUrlByUri = new Map<string, string>();
  const fileStore = createFakeFileStore(files);
  fileStore.getImageSource = (uri) => {
    const content = files.get(uri);
    if (content === undefined) return undefined;
    const imageUrl = imageUrlByUri.get(uri) ?? createObjectUrl(content, 'image/jpeg');
    imageUrlByUri.set(uri, imageUrl);
    return { uri: imageUrl };
  };
  return fileStore;
}
