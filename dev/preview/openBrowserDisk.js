import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';

/** The stand-ins' disk: a Map that is mirrored to IndexedDB, so a reload is a relaunch. */
class BrowserDisk extends Map {
  #store;
  #changedKeys = new Set();
  #lastWrite = Promise.resolve();

  constructor(store, storedEntries) {
    super();
    this.#store = store;
    for (const [key, value] of storedEntries) super.set(key, value);
  }

  set(key, value) {
    this.#noteChange(key);
    return super.set(key, value);
  }

  delete(key) {
    this.#noteChange(key);
    return super.delete(key);
  }

  /** Resolves once every change so far is stored. */
  written() {
    return this.#lastWrite;
  }

  async erase() {
    await this.written();
    await clear(this.#store);
  }

  #noteChange(key) {
    if (this.#changedKeys.size === 0) {
      this.#lastWrite = this.#lastWrite.then(() => this.#writeChanges());
    }
    this.#changedKeys.add(key);
  }

  #writeChanges() {
    return this.#store('readwrite', records => {
      for (const key of this.#changedKeys) {
        if (this.has(key)) records.put(this.get(key), key);
        else records.delete(key);
      }
      this.#changedKeys.clear();
      return promisifyRequest(records.transaction);
    });
  }
}

export async function openBrowserDisk(os) {
  const store = createStore(`radblatt-${os}`, 'disk');
  return new BrowserDisk(store, await entries(store));
}
