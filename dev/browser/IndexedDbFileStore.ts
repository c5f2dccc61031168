import type { FileHandle } from '@/storage/FileStore';

import { MemoryFileStore } from '../fake/MemoryFileStore';

const DATABASE_NAME = 'riffspool-preview';
const STORE_NAME = 'pages';
/** Files are stored in pages, so that appending to a recording does not store all of it again. */
const PAGE_BYTE_COUNT = 64 * 1024;
const FLUSH_DELAY_MS = 50;

interface PageRecord {
  path: string;
  pageIndex: number;
  bytes: Uint8Array;
}

/** Files in memory, whose changes are copied to IndexedDB so that they survive a reload. */
export class IndexedDbFileStore extends MemoryFileStore {
  /** For each changed path, the changed pages. A replaced or deleted file has 'all'. */
  private readonly changes = new Map<string, Set<number> | 'all'>();

  private constructor(private readonly database: IDBDatabase) {
    super();
  }

  static async load(): Promise<IndexedDbFileStore> {
    const openRequest = indexedDB.open(DATABASE_NAME);
    openRequest.onupgradeneeded = () =>
      openRequest.result.createObjectStore(STORE_NAME, { keyPath: ['path', 'pageIndex'] });
    const database = await waitForResult(openRequest);
    const pages = await waitForResult<PageRecord[]>(
      database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
    );

    const store = new IndexedDbFileStore(database);
    for (const { path, pageIndex, bytes } of pages) {
      const handle = store.open(path, 'write');
      handle.write(pageIndex * PAGE_BYTE_COUNT, bytes);
      handle.close();
    }
    store.changes.clear();
    window.addEventListener('pagehide', () => store.flush());
    return store;
  }

  override open(path: string, mode: 'read' | 'write'): FileHandle {
    if (mode === 'write' && !this.files.has(path)) this.markFileChanged(path);
    const handle = super.open(path, mode);
    return {
      ...handle,
      write: (byteOffset, bytes) => {
        handle.write(byteOffset, bytes);
        this.markRangeChanged(path, byteOffset, byteOffset + bytes.length);
      },
    };
  }

  override writeBytes(path: string, bytes: Uint8Array): void {
    super.writeBytes(path, bytes);
    this.markFileChanged(path);
  }

  override rename(sourcePath: string, destinationPath: string): void {
    super.rename(sourcePath, destinationPath);
    this.markFileChanged(sourcePath);
    this.markFileChanged(destinationPath);
  }

  override delete(path: string): void {
    const previousPaths = [...this.files.keys()];
    super.delete(path);
    for (const previousPath of previousPaths) {
      if (!this.files.has(previousPath)) this.markFileChanged(previousPath);
    }
  }

  private markFileChanged(path: string): void {
    this.scheduleFlush();
    this.changes.set(path, 'all');
  }

  private markRangeChanged(path: string, startOffset: number, endOffset: number): void {
    this.scheduleFlush();
    const pageIndices = this.changes.get(path) ?? new Set();
    if (pageIndices === 'all') return;
    for (const pageIndex of listPageIndices(startOffset, endOffset)) pageIndices.add(pageIndex);
    this.changes.set(path, pageIndices);
  }

  private scheduleFlush(): void {
    if (this.changes.size === 0) setTimeout(() => this.flush(), FLUSH_DELAY_MS);
  }

  /** One transaction, so that a reload finds the files as they were at one moment. */
  private flush(): void {
    const transaction = this.database.transaction(STORE_NAME, 'readwrite');
    const pages = transaction.objectStore(STORE_NAME);
    for (const [path, change] of this.changes) {
      if (change === 'all') pages.delete(IDBKeyRange.bound([path, 0], [path, Infinity]));
      const file = this.files.get(path);
      if (!file) continue;
      for (const pageIndex of change === 'all' ? listPageIndices(0, file.byteCount) : change) {
        const bytes = file.read(pageIndex * PAGE_BYTE_COUNT, PAGE_BYTE_COUNT);
        pages.put({ path, pageIndex, bytes } satisfies PageRecord);
      }
    }
    transaction.commit();
    this.changes.clear();
  }
}

/** Never empty, so that an empty file is stored too. */
function listPageIndices(startOffset: number, endOffset: number): number[] {
  const firstIndex = Math.floor(startOffset / PAGE_BYTE_COUNT);
  const pageCount = Math.max(1, Math.ceil(endOffset / PAGE_BYTE_COUNT) - firstIndex);
  return Array.from({ length: pageCount }, (_, index) => firstIndex + index);
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}
