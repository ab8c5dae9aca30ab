// Sets or removes the price provider key. A stored key is never read back onto the screen.
import { useState } from 'react';

import { useAppDispatch, useAppSelector, useServices } from '../../hooks/storeHooks';
import { checkPriceKey } from '../../prices/priceSource';
import { Button } from '../../primitives/Button';
import { Card, Section } from '../../primitives/Card';
import { CommittedField } from '../../primitives/CommittedField';
import { Notice } from '../../primitives/Notice';
import { Text } from '../../primitives/Text';
import { storePriceKey } from '../../store/settingsThunks';

export function PriceKeySection() {
  const dispatch = useAppDispatch();
  const { providerName, keyWebsite } = useServices().priceSource;
  const hasPriceKey = useAppSelector((state) => state.status.hasPriceKey);
  const [hasFailed, setHasFailed] = useState(false);

  const changeKey = (priceKey: string | null) => {
    setHasFailed(false);
    dispatch(storePriceKey(priceKey)).catch(() => setHasFailed(true));
  };

  return (
    <Section title="Prices">
      <Card>
        <Text color="soft">
          {`To fetch prices and ATR, enter your own key from ${keyWebsite}. Each fetch sends the ticker and this key to ${providerName}. Nothing else leaves this device.`}
        </Text>
        <CommittedField
          isOptional
          label="Price provider key"
          content="secret"
          placeholder={hasPriceKey ? '••••••••••••' : undefined}
          hint={hasPriceKey ? 'A key is stored, encrypted. Type to replace it' : undefined}
          storedText=""
          checkText={(text) => checkPriceKey(text.trim())}
          onCommit={(text) => changeKey(text.trim())}
        />
        {hasFailed && (
          <Notice
            kind="error"
            title="Not saved"
            message="This device’s secure storage refused the change. Try again."
          />
        )}
        {hasPriceKey && <Button label="Remove key" onPress={() => changeKey(null)} />}
      </Card>
    </Section>
  );
}
