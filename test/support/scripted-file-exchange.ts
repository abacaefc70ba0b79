import {
  createEventSource,
  type FilePicker,
  type FileSharing,
  type FileStorage,
  type PickedFile,
} from '@polyrow/contracts';

import { readFile, storeTemporaryFile } from '../../dev/storage/file-helpers';

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

export interface ScriptedFilePicker extends FilePicker {
  /** Queues the choice for the next picker of any kind. Without one, the user cancels. */
  queueSelection(files: TestFile[], directoryName?: string): void;
}

export interface ScriptedFileSharing extends FileSharing {
  /** What the share sheet has received, as it was at that moment. */
  sharedFiles: (TestFile & { path: string; mimeType: string })[];
  /** Simulates another app that opens a document in Polyrow. */
  openFile(file: TestFile): Promise<void>;
}

export function createScriptedFilePicker(storage: FileStorage): ScriptedFilePicker {
  const selections: { files: TestFile[]; name: string }[] = [];

  async function takeSelection() {
    const selection = selections.shift();
    if (selection === undefined) return null;
    const files = await Promise.all(
      selection.files.map(({ name, bytes }) => storeTemporaryFile(storage, name, bytes)),
    );
    return { name: selection.name, files };
  }

  const pickOneFile = async () => (await takeSelection())?.files[0] ?? null;

  return {
    queueSelection(files, directoryName = 'Samples') {
      selections.push({ files, name: directoryName });
    },
    pickAudioFiles: async () => (await takeSelection())?.files ?? [],
    pickDirectory: takeSelection,
    pickVideo: pickOneFile,
    pickProjectArchive: pickOneFile,
  };
}

export function createScriptedFileSharing(storage: FileStorage): ScriptedFileSharing {
  const openedFiles = createEventSource<PickedFile>();
  const sharedFiles: ScriptedFileSharing['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      const name = path.slice(path.lastIndexOf('/') + 1);
      sharedFiles.push({ name, path, mimeType, bytes: await readFile(storage, path) });
    },
    subscribeToOpenedFiles: openedFiles.addListener,
    async openFile({ name, bytes }) {
      openedFiles.emitEvent(await storeTemporaryFile(storage, name, bytes));
    },
  };
}
