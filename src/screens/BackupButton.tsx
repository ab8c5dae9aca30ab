// Makes a backup file, and says so if it could not.
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { exportBackup } from '../store/backupThunks';

export function BackupButton({ label = 'Back up' }: { label?: string }) {
  const dispatch = useAppDispatch();
  const hasReadFailure = useAppSelector((state) => state.status.hasReadFailure);
  const { runAction, errorMessage } = useAsyncAction();
  const makeBackup = () =>
    runAction(
      () => dispatch(exportBackup()),
      () => 'The backup could not be made. Free some space on this device and try again.',
    );

  return (
    <View className="gap-2">
      <Button variant="tinted" icon="download" label={label} onPress={makeBackup} />
      {hasReadFailure && (
        <Notice kind="warning" message="A backup will leave out the data that cannot be read." />
      )}
      {errorMessage !== undefined && <Notice kind="error" message={errorMessage} />}
    </View>
  );
}
