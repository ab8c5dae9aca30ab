// Fields that check and store their value by running a plan command.
import { useState } from 'react';

import type { PlanCommand } from '../../domain/plans/planCommand';
import { CommittedField, type CommittedFieldProps } from '../../primitives/CommittedField';
import { DateField } from '../../primitives/DateField';
import type { DateFieldProps } from '../../primitives/dateFieldProps';
import { CommittedNumberField, type CommittedNumberFieldProps } from '../CommittedNumberField';
import { getRejectionMessage, type PlanEditor } from './planEditor';

type PlanFieldProps<Value, Props> = Omit<
  Props,
  'format' | 'checkText' | 'onCommit' | 'onChange'
> & {
  editor: PlanEditor;
  createCommand(value: Value): PlanCommand;
};

export function PlanTextField({
  editor,
  createCommand,
  ...fieldProps
}: PlanFieldProps<string, CommittedFieldProps>) {
  return (
    <CommittedField
      {...fieldProps}
      checkText={(text) => getRejectionMessage(editor.previewCommand(createCommand(text)))}
      onCommit={(text) => editor.runCommand(createCommand(text))}
    />
  );
}

export function PlanNumberField({
  editor,
  createCommand,
  ...fieldProps
}: PlanFieldProps<number, CommittedNumberFieldProps>) {
  return (
    <CommittedNumberField
      {...fieldProps}
      format={editor.format}
      checkValue={(value) => getRejectionMessage(editor.previewCommand(createCommand(value)))}
      onCommit={(value) => editor.runCommand(createCommand(value))}
    />
  );
}

export function PlanDateField({
  editor,
  createCommand,
  ...fieldProps
}: PlanFieldProps<string, DateFieldProps>) {
  const [rejection, setRejection] = useState<string>();
  return (
    <DateField
      {...fieldProps}
      isCommitted
      error={rejection && `Not changed. ${rejection}`}
      onChange={(date) => setRejection(getRejectionMessage(editor.runCommand(createCommand(date))))}
    />
  );
}
