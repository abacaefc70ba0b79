import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { parseStoredJson } from '@/features/persistence/storage/parse-stored-json';

import { libraryEntrySchema, type LibraryEntry } from '../library-entry';

export const LIBRARY_INDEX_KEY = 'library/index';

const libraryIndexSchema = z.array(libraryEntrySchema);

// The index is a cache of the project directories, so a failure here costs only a slower launch.

export async function readLibraryIndex(): Promise<LibraryEntry[]> {
  const text = await AsyncStorage.getItem(LIBRARY_INDEX_KEY).catch(() => null);
  return parseStoredJson(libraryIndexSchema, text) ?? [];
}

export async function writeLibraryIndex(entries: LibraryEntry[]): Promise<void> {
  await AsyncStorage.setItem(LIBRARY_INDEX_KEY, JSON.stringify(entries)).catch(() => undefined);
}
