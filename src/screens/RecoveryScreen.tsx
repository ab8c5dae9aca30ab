// Replaces a screen that threw or failed to load.
import { View } from 'react-native';

import { Button } from '../primitives/Button';
import { EmptyMessage } from '../primitives/EmptyMessage';
import { FormScrollView } from '../primitives/FormScrollView';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { BackupButton } from './BackupButton';

export function RecoveryScreen({ onRetry, onBack }: { onRetry(): void; onBack?(): void }) {
  return (
    <Screen>
      <ScreenHeader title="Something went wrong" onBack={onBack} />
      <FormScrollView>
        <EmptyMessage
          icon="triangle-alert"
          title="This screen could not be shown"
          hint="Your records are unchanged. Retry, and if it happens again, back up and reopen Stopline."
        >
          <View className="w-full max-w-[16rem] gap-2">
            <Button variant="primary" label="Retry" onPress={onRetry} />
            <BackupButton />
          </View>
        </EmptyMessage>
      </FormScrollView>
    </Screen>
  );
}
