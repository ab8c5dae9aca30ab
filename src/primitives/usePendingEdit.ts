// Holds the text of an unfinished edit, and commits it when the field, screen or app is left.
import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { registerPendingEdit } from './pendingEdits';

/** `commitText` returns false for invalid text, which then stays in the field. */
export function usePendingEdit(commitText: (text: string) => boolean) {
  const [editedText, setEditedText] = useState<string | null>(null);
  const commitEdit = useEffectEvent(() => {
    const isCommitted = editedText === null || commitText(editedText);
    if (isCommitted) setEditedText(null);
    return isCommitted;
  });

  const isEditing = editedText !== null;
  useLayoutEffect(() => {
    if (!isEditing) return undefined;
    const unregister = registerPendingEdit({
      commit: commitEdit,
      discard: () => setEditedText(null),
    });
    return () => {
      const wasPending = unregister();
      if (wasPending) commitEdit();
    };
  }, [isEditing]);

  return [editedText, setEditedText] as const;
}
