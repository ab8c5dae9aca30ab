// Previews what a restore will add and update.
import { Table } from '../../components/table/Table';
import { formatCount, formatQuantity } from '../../domain/numbers/formatNumber';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import type { MergeCounts } from '../../persistence/backup/mergeBackup';
import { Dialog } from '../../primitives/Dialog';
import { Notice } from '../../primitives/Notice';
import { Text } from '../../primitives/Text';
import { restoreBackup, type PendingRestore } from '../../store/restoreThunks';
import { selectNumberFormat } from '../../store/selectors';

export function RestoreDialog({ backup, preview, onClose }: PendingRestore & { onClose(): void }) {
  const dispatch = useAppDispatch();
  const format = useAppSelector(selectNumberFormat);
  const unreadableCount = backup.unreadableRecords.length;
  const formatCounts = ({ addedCount, updatedCount, skippedCount }: MergeCounts) =>
    [addedCount, updatedCount, skippedCount].map((count) => formatCount(count, format));
  const confirmRestore = () => {
    onClose();
    void dispatch(restoreBackup(backup));
  };

  return (
    <Dialog
      title="Restore this backup?"
      onClose={onClose}
      actions={[{ label: 'Confirm', onPress: confirmRestore }]}
    >
      <Table
        label="Records in the backup"
        header={['Records', 'Add', 'Update', 'Skip']}
        rows={[
          ['Trade plans', ...formatCounts(preview.plans)],
          ['Saved calculations', ...formatCounts(preview.calculations)],
        ]}
      />
      <Text color="soft">
        {`Settings ${preview.changes.settings ? 'will be updated' : 'stay as they are'}. Nothing is deleted, and a record is skipped if this device has the same or a later version.`}
      </Text>
      {unreadableCount > 0 && (
        <Notice
          kind="warning"
          message={`The backup also holds ${formatQuantity(unreadableCount, 'record', format)} that could not be read, which will be kept unchanged.`}
        />
      )}
    </Dialog>
  );
}
