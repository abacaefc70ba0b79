import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import {
  getErrorMessage,
  TEMPORARY_DIRECTORY,
  type FileSharing,
  type PickedFile,
} from '@polyrow/contracts';

import { getStorageUri } from './storage-locations';
import { receiveFiles } from './temporary-copies';

const DOCUMENT_URL_PATTERN = /^(file|content):/;

/** Nothing exists at this path, so the listener tells the user that the file could not be found. */
const UNREADABLE_DOCUMENT: PickedFile = {
  name: 'Document',
  path: `${TEMPORARY_DIRECTORY}/unreadable`,
};

/** iOS delivers a copy that the app must remove. Android lends another app's content. */
async function receiveDocument(url: string): Promise<PickedFile> {
  try {
    const [file] = await receiveFiles((directory) => {
      const source = new File(url);
      return url.startsWith('file:') ? source.move(directory) : source.copy(directory);
    });
    return file ?? UNREADABLE_DOCUMENT;
  } catch (error) {
    console.warn(`Could not copy the opened document: ${getErrorMessage(error)}`);
    return UNREADABLE_DOCUMENT;
  }
}

export const deviceFileSharing: FileSharing = {
  shareFile: (path, mimeType) => shareAsync(getStorageUri(path), { mimeType }),

  subscribeToOpenedFiles(listener) {
    async function handleUrl(url: string | null): Promise<void> {
      if (url !== null && DOCUMENT_URL_PATTERN.test(url)) listener(await receiveDocument(url));
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => void handleUrl(url));
    return () => subscription.remove();
  },
};
