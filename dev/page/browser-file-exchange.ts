import type { FilePicker, FileSharing, FileStorage, PickedFile } from '@polyrow/contracts';

import { readFile, storeTemporaryFile } from '../storage/file-helpers';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>;

const DOWNLOAD_TIMEOUT_MS = 60000;

function chooseFiles(options: InputOptions): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    options,
  );
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function storeFile(storage: FileStorage, file: File): Promise<PickedFile> {
  return storeTemporaryFile(storage, file.name, new Uint8Array(await file.arrayBuffer()));
}

function isVisibleDirectChild(file: File): boolean {
  return file.webkitRelativePath.split('/').length === 2 && !file.name.startsWith('.');
}

export function createBrowserFilePicker(storage: FileStorage): FilePicker {
  const storeFiles = (files: File[]) => Promise.all(files.map((file) => storeFile(storage, file)));

  async function pickOneFile(accept: string): Promise<PickedFile | null> {
    const [file] = await chooseFiles({ accept });
    return file ? storeFile(storage, file) : null;
  }

  return {
    pickAudioFiles: async () =>
      storeFiles(await chooseFiles({ accept: 'audio/*', multiple: true })),
    async pickDirectory() {
      const files = await chooseFiles({ webkitdirectory: true });
      const name = files[0]?.webkitRelativePath.split('/')[0];
      if (name === undefined) return null;
      return { name, files: await storeFiles(files.filter(isVisibleDirectChild)) };
    },
    pickVideo: () => pickOneFile('video/*'),
    pickProjectArchive: () => pickOneFile('.trackproj'),
  };
}

/** A download stands in for the share sheet, and a dropped file for an opened document. */
export function createBrowserFileSharing(storage: FileStorage): FileSharing {
  return {
    async shareFile(path, mimeType) {
      const href = URL.createObjectURL(
        new Blob([await readFile(storage, path)], { type: mimeType }),
      );
      Object.assign(document.createElement('a'), {
        href,
        download: path.split('/').at(-1),
      }).click();
      setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIMEOUT_MS);
    },

    subscribeToOpenedFiles(listener) {
      const controller = new AbortController();
      const { signal } = controller;
      async function handleDrop(event: DragEvent) {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) listener(await storeFile(storage, file));
      }
      window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
      window.addEventListener('drop', handleDrop, { signal });
      return () => controller.abort();
    },
  };
}
