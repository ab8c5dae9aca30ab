// Edits that are typed but not yet stored. On a phone, pressing a button or leaving a screen does
// not blur a field, so those events commit the edits through this registry.

interface PendingEdit {
  /** Returns false, and stores nothing, if the edit is invalid. */
  commit(): boolean;
  discard(): void;
}

const pendingEdits = new Set<PendingEdit>();

/** Returns a function that unregisters `edit`. */
export function registerPendingEdit(edit: PendingEdit): () => boolean {
  pendingEdits.add(edit);
  return () => pendingEdits.delete(edit);
}

/** Returns whether every edit was valid. */
export function commitPendingEdits(): boolean {
  const countBefore = pendingEdits.size;
  for (const edit of [...pendingEdits]) {
    if (edit.commit()) pendingEdits.delete(edit);
  }
  if (pendingEdits.size === 0) return true;
  // One edit can make another valid, as a higher target does for a higher entry.
  return pendingEdits.size < countBefore && commitPendingEdits();
}

/** Commits the valid edits and reverts the others. Returns whether every edit was valid. */
export function finishPendingEdits(): boolean {
  const areAllValid = commitPendingEdits();
  for (const edit of pendingEdits) edit.discard();
  pendingEdits.clear();
  return areAllValid;
}
