// A dialog whose Confirm button runs one command on a plan.
import type { ReactNode } from 'react';

import type { PlanCommand } from '../../domain/plans/planCommand';
import { Dialog } from '../../primitives/Dialog';
import type { PlanEditor } from './planEditor';

interface CommandDialogProps {
  title: string;
  editor: PlanEditor;
  /** Null while a field is blank or invalid. */
  command: PlanCommand | null;
  /** Called when Confirm fails, so that the fields show why. */
  onRejected(): void;
  onClose(): void;
  children: ReactNode;
}

export function CommandDialog({
  title,
  editor,
  command,
  onRejected,
  onClose,
  children,
}: CommandDialogProps) {
  const confirmCommand = () => {
    if (command && editor.runCommand(command).isValid) onClose();
    else onRejected();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[{ label: 'Confirm', onPress: confirmCommand }]}
    >
      {children}
    </Dialog>
  );
}
