// Backup, restore, CSV export, unreadable records, and Clear all data.
import { useState } from 'react';

import { formatDate, formatTimeOfDay, toCalendarDate } from '../../domain/calendarDate';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCsvExport } from '../../hooks/useCsvExport';
import { RestoreError } from '../../persistence/backup/parseBackup';
import { Button, ButtonRow } from '../../primitives/Button';
import { Card, Section } from '../../primitives/Card';
import { Notice } from '../../primitives/Notice';
import { Text } from '../../primitives/Text';
import { pickBackup, type PendingRestore } from '../../store/restoreThunks';
import { BackupButton } from '../BackupButton';
import { UnreadableRecordsNotice } from '../StorageNotices';
import { ClearDataDialog } from './ClearDataDialog';
import { RestoreDialog } from './RestoreDialog';

function describeLastBackup(timestamp: string | null): string {
  if (timestamp === null) return 'No backup yet.';
  const time = new Date(timestamp);
  return `Last backup: ${formatDate(toCalendarDate(time))}, ${formatTimeOfDay(time)}.`;
}

function describeRestoreFailure(error: unknown): string {
  return error instanceof RestoreError ? error.message : 'This file could not be read as text.';
}

export function DataSection() {
  const dispatch = useAppDispatch();
  const lastBackupAt = useAppSelector((state) => state.records.lastBackupAt);
  const csvExport = useCsvExport();
  const filePick = useAsyncAction();
  const [pendingRestore, setPendingRestore] = useState<PendingRestore | null>(null);
  const [isClearing, setIsClearing] = useState(false);

  const startRestore = () =>
    filePick.runAction(
      async () => setPendingRestore(await dispatch(pickBackup())),
      describeRestoreFailure,
    );

  return (
    <Section title="Your data">
      <Card>
        <Text color="soft">
          This device holds the only copy. Keep a backup elsewhere, and restore it to change phone.
        </Text>
        <Text variant="strong">{describeLastBackup(lastBackupAt)}</Text>
        <UnreadableRecordsNotice />
        <BackupButton />
        <ButtonRow>
          <Button icon="upload" label="Restore" onPress={startRestore} className="grow" />
          <Button label="Export CSV" onPress={() => csvExport.exportPlans()} className="grow" />
        </ButtonRow>
        {filePick.errorMessage !== undefined && (
          <Notice kind="error" title="Nothing was changed" message={filePick.errorMessage} />
        )}
        {csvExport.errorMessage !== undefined && (
          <Notice kind="error" message={csvExport.errorMessage} />
        )}
        <Button variant="danger" label="Clear all data" onPress={() => setIsClearing(true)} />
      </Card>
      {pendingRestore && (
        <RestoreDialog {...pendingRestore} onClose={() => setPendingRestore(null)} />
      )}
      {isClearing && <ClearDataDialog onClose={() => setIsClearing(false)} />}
    </Section>
  );
}
