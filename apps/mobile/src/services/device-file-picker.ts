import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { getErrorMessage, type FilePicker, type PickedFile } from '@polyrow/contracts';

import { adoptCachedFile, receiveFiles } from './temporary-copies';

async function pickDocuments(options: DocumentPickerOptions): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: true });
  const files = await Promise.all(
    (assets ?? []).map(({ uri, name }) => adoptCachedFile(uri, name)),
  );
  return files.filter((file) => file !== null);
}

async function chooseDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    // The error codes differ between the platforms, and the messages agree on this.
    if (getErrorMessage(error).includes('cancelled by the user')) return null;
    throw error;
  }
}

export const deviceFilePicker: FilePicker = {
  pickAudioFiles: () => pickDocuments({ type: ['audio/*', 'application/ogg'], multiple: true }),

  async pickDirectory() {
    const source = await chooseDirectory();
    if (source === null) return null;
    const files = await receiveFiles(async (directory) => {
      for (const entry of source.list()) {
        if (entry instanceof File && !entry.name.startsWith('.')) {
          await entry.copy(directory, { overwrite: true });
        }
      }
    });
    // Android names a top-level directory after its volume, as in "primary:Drums".
    return { name: source.name.replace(/^[\w-]+:/, ''), files };
  },

  async pickVideo() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['videos'],
      // Only the sound is used, so the system need not transcode the picture.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    const video = assets?.[0];
    return video ? adoptCachedFile(video.uri, video.fileName) : null;
  },

  // File providers do not know the archive's type, so the import checks the content instead.
  pickProjectArchive: async () => (await pickDocuments({ type: '*/*' }))[0] ?? null,
};
