// Tells the user, above every screen, when something could not be stored or read.
import { useState } from 'react';
import { View } from 'react-native';

import { formatCount, formatQuantity } from '../domain/numbers/formatNumber';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { getOriginalKey, isNewerVersionKey } from '../persistence/storageKeys';
import type { WriteFailure } from '../persistence/writeQueue';
import { COLUMN_CLASSES } from '../primitives/FormScrollView';
import { Notice } from '../primitives/Notice';
import { selectNumberFormat } from '../store/selectors';
import { retryStorage } from '../store/storageThunks';

const WRITE_FAILURE_MESSAGES: Record<WriteFailure, string> = {
  'storage-full':
    'Storage is full. Back up in Settings before you close the app, then free some space.',
  'unread-record': 'The stored version could not be read, so it was not replaced.',
  'storage-error':
    'This device’s storage refused the change. Back up in Settings before you close the app.',
};

export function UnreadableRecordsNotice({ onDismiss }: { onDismiss?(): void }) {
  const records = useAppSelector((state) => state.records.unreadableRecords);
  const format = useAppSelector(selectNumberFormat);
  if (records.length === 0) return null;

  const newerCount = records.filter(({ key }) => isNewerVersionKey(getOriginalKey(key))).length;
  const causes = [
    { count: records.length - newerCount, cause: 'damaged' },
    { count: newerCount, cause: 'from a newer version of Stopline' },
  ].flatMap(({ count, cause }) => (count > 0 ? `${formatCount(count, format)} ${cause}` : []));
  return (
    <Notice
      kind="warning"
      title={`${formatQuantity(records.length, 'record', format)} could not be read`}
      message={`${causes.join(', ')}. Nothing was deleted, and backups include this data.`}
      action={onDismiss && { label: 'Dismiss', onPress: onDismiss }}
    />
  );
}

export function StorageNotices() {
  const dispatch = useAppDispatch();
  const writeFailure = useAppSelector((state) => state.status.writeFailure);
  const hasReadFailure = useAppSelector((state) => state.status.hasReadFailure);
  const unreadableCount = useAppSelector((state) => state.records.unreadableRecords.length);
  const [dismissedCount, setDismissedCount] = useState(0);
  const hasNewUnreadable = unreadableCount > dismissedCount;
  if (!writeFailure && !hasReadFailure && !hasNewUnreadable) return null;

  const retryAction = { label: 'Retry', onPress: () => dispatch(retryStorage()) };
  return (
    <View className={`${COLUMN_CLASSES} gap-2 py-2`}>
      {writeFailure && (
        <Notice
          kind="error"
          title="Not saved"
          message={WRITE_FAILURE_MESSAGES[writeFailure]}
          action={retryAction}
        />
      )}
      {hasReadFailure && (
        <Notice
          kind="error"
          title="Some data could not be read"
          message="Storage did not answer. Nothing was overwritten."
          action={writeFailure ? undefined : retryAction}
        />
      )}
      {hasNewUnreadable && (
        <UnreadableRecordsNotice onDismiss={() => setDismissedCount(unreadableCount)} />
      )}
    </View>
  );
}
