// Asks for the name of a saved calculation.
import { useState } from 'react';

import { checkTextLength } from '../domain/recordSchemas';
import { Dialog } from '../primitives/Dialog';
import { TextField } from '../primitives/TextField';

interface NameDialogProps {
  title: string;
  initialName: string;
  /** The last action is the primary one, which the return key also runs. */
  actions: { label: string; onSubmit(name: string): void }[];
  onClose(): void;
}

export function NameDialog({ title, initialName, actions, onClose }: NameDialogProps) {
  const [text, setText] = useState(initialName);
  const name = text.trim();
  const error = name === '' ? 'Enter a name.' : checkTextLength(name, 'name');

  const buttons = actions.map(({ label, onSubmit }, index) => ({
    label,
    variant: index === actions.length - 1 ? ('primary' as const) : ('secondary' as const),
    isDisabled: error !== undefined,
    onPress() {
      if (error !== undefined) return;
      onSubmit(name);
      onClose();
    },
  }));

  return (
    <Dialog title={title} onClose={onClose} actions={buttons}>
      <TextField
        autoFocus
        selectTextOnFocus
        label="Name"
        content="words"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmit={buttons.at(-1)?.onPress}
      />
    </Dialog>
  );
}
