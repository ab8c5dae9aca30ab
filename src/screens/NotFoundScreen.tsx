// Answers a link to a screen or record that does not exist.
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from '../primitives/Button';
import { EmptyMessage } from '../primitives/EmptyMessage';
import { FormScrollView } from '../primitives/FormScrollView';
import { Screen, ScreenHeader } from '../primitives/Screen';

export function NotFoundScreen() {
  const { goBack, openTab } = useAppNavigation();
  return (
    <Screen>
      <ScreenHeader title="Not found" onBack={goBack} />
      <FormScrollView>
        <EmptyMessage
          icon="search"
          title="Nothing is at this link"
          hint="It may have been deleted, or saved on another device."
        >
          <Button
            variant="primary"
            label="Go to calculators"
            onPress={() => openTab('Calculators')}
          />
        </EmptyMessage>
      </FormScrollView>
    </Screen>
  );
}
