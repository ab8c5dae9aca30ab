// Confirms Clear all data, and offers a backup first.
import { useAppDispatch } from '../../hooks/storeHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Dialog } from '../../primitives/Dialog';
import { Notice } from '../../primitives/Notice';
import { Text } from '../../primitives/Text';
import { clearAllData } from '../../store/storageThunks';
import { BackupButton } from '../BackupButton';

export function ClearDataDialog({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const { runAction, errorMessage } = useAsyncAction();
  const clearData = () =>
    runAction(
      () => dispatch(clearAllData()).then(onClose),
      () => 'Some data could not be removed. Try again.',
    );

  return (
    <Dialog
      title="Clear all data?"
      onClose={onClose}
      actions={[{ label: 'Clear all data', variant: 'danger', onPress: clearData }]}
    >
      <Text color="soft">
        This deletes your settings, saved calculations, trade plans and price key from this device.
        Only a backup can bring your records back.
      </Text>
      <BackupButton label="Back up first" />
      {errorMessage !== undefined && <Notice kind="error" message={errorMessage} />}
    </Dialog>
  );
}
