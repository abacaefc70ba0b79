/** An edit that is still being prepared. The project does not change until commit runs. */
export interface PendingEdit {
  gestureId: string | undefined;
  commit: () => void;
}

let pendingEdit: PendingEdit | null = null;

export function getPendingEdit(): PendingEdit | null {
  return pendingEdit;
}

export function setPendingEdit(edit: PendingEdit): void {
  pendingEdit = edit;
}

/** Whatever edits, undoes or saves calls this first, so that the user's actions keep their order. */
export function commitPendingEdit(): void {
  const edit = pendingEdit;
  pendingEdit = null;
  edit?.commit();
}
