import {
  COLLECTION_NAMES,
  type CollectionName,
  type DocumentMaps,
  createDocumentMaps,
} from '@/domain/database/collections';
import type { CompanyDocument } from '@/domain/database/types';
import type { CalendarDate } from '@/domain/time/types';
import { createMutex } from '@/lib/utils/createMutex';
import { hashText } from '@/lib/utils/hashText';

import type { VersionedStorage } from './createVersionedStorage';

const CACHE_PREFIX = 'cache/';
const CHUNK_PREFIX = `${CACHE_PREFIX}chunks/`;
const SYNCED_DATE_KEY = `${CACHE_PREFIX}synced_date`;

// Sized to keep each chunk under 500 KB for a company with 1,500 carts.
const DEFAULT_CHUNK_COUNT = 4;
const CHUNK_COUNTS: Partial<Record<CollectionName, number>> = {
  bookings: 64,
  stops: 16,
};

export interface ServerSnapshot {
  documents: DocumentMaps;
  /** The company date of the last complete sync, or null before the first. */
  syncedDate: CalendarDate | null;
}

type DocumentsById = Record<string, CompanyDocument>;

interface Chunk {
  collection: CollectionName;
  documents: DocumentsById;
}

export interface DocumentCache {
  loadSnapshot(): Promise<ServerSnapshot>;
  /** Writes only the chunks that changed since the last load or save. */
  saveSnapshot(snapshot: ServerSnapshot): Promise<void>;
  removeSnapshot(): Promise<void>;
}

export function createEmptySnapshot(): ServerSnapshot {
  return { documents: createDocumentMaps(), syncedDate: null };
}

/** A document stays in one chunk, so an interrupted save cannot drop it. */
function getChunkIndex(collection: CollectionName, id: string): number {
  return hashText(id) % (CHUNK_COUNTS[collection] ?? DEFAULT_CHUNK_COUNT);
}

function getChangedChunkIndexes(
  collection: CollectionName,
  previous: DocumentsById,
  current: DocumentsById
): number[] {
  if (previous === current) return [];
  return [...Object.keys(previous), ...Object.keys(current)]
    .filter((id) => previous[id] !== current[id])
    .map((id) => getChunkIndex(collection, id));
}

function buildChunks(
  collection: CollectionName,
  documents: DocumentsById,
  indexes: readonly number[]
): Map<number, Chunk> {
  const chunks = new Map<number, Chunk>(
    indexes.map((index) => [index, { collection, documents: {} }])
  );
  if (chunks.size === 0) return chunks;
  for (const document of Object.values(documents)) {
    const chunk = chunks.get(getChunkIndex(collection, document.id));
    if (chunk) chunk.documents[document.id] = document;
  }
  return chunks;
}

/** Keeps the last server data on disk, so a launch needs no network. */
export function createDocumentCache(storage: VersionedStorage): DocumentCache {
  const runExclusive = createMutex();
  let savedSnapshot = createEmptySnapshot();
  /** Chunks that a failed save can have made different from `savedSnapshot`. */
  const dirtyIndexes = new Map<CollectionName, number[]>();

  async function loadSnapshot(): Promise<ServerSnapshot> {
    const [chunks, syncedDate] = await Promise.all([
      storage.readValues<Chunk>(CHUNK_PREFIX),
      storage.readValue<CalendarDate>(SYNCED_DATE_KEY),
    ]);
    const documents = createDocumentMaps();
    for (const chunk of chunks) {
      Object.assign(documents[chunk.collection], chunk.documents);
    }
    savedSnapshot = { documents, syncedDate };
    return savedSnapshot;
  }

  async function writeChanges(snapshot: ServerSnapshot): Promise<void> {
    for (const collection of COLLECTION_NAMES) {
      const documents = snapshot.documents[collection];
      const chunks = buildChunks(collection, documents, [
        ...(dirtyIndexes.get(collection) ?? []),
        ...getChangedChunkIndexes(
          collection,
          savedSnapshot.documents[collection],
          documents
        ),
      ]);
      dirtyIndexes.set(collection, [...chunks.keys()]);
      for (const [index, chunk] of chunks) {
        await storage.writeValue(
          `${CHUNK_PREFIX}${collection}/${index}`,
          chunk
        );
      }
    }
    if (snapshot.syncedDate !== savedSnapshot.syncedDate) {
      await storage.writeValue(SYNCED_DATE_KEY, snapshot.syncedDate);
    }
    savedSnapshot = snapshot;
    dirtyIndexes.clear();
  }

  return {
    loadSnapshot,
    saveSnapshot: (snapshot) => runExclusive(() => writeChanges(snapshot)),
    removeSnapshot: () =>
      runExclusive(() => storage.removeValues(CACHE_PREFIX)),
  };
}
