// Saved calculations, newest first.
import { useState } from 'react';

import { motionModule } from '../components/lazy/lazyModules';
import { NameDialog } from '../components/NameDialog';
import { SavedCalculationRow } from '../components/SavedCalculationRow';
import { LIST_CONTENT_STYLE, ListColumn, VirtualList } from '../components/VirtualList';
import type { SavedCalculation } from '../domain/savedCalculation';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from '../primitives/Button';
import { DeleteDialog } from '../primitives/Dialog';
import { EmptyMessage, LoadingIndicator } from '../primitives/EmptyMessage';
import { FormScrollView } from '../primitives/FormScrollView';
import { createLazyComponent } from '../primitives/lazyModule';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { deleteCalculation, renameCalculation } from '../store/calculationThunks';
import { selectCalculationsNewestFirst, selectNumberFormat } from '../store/selectors';

const SwipeRoot = createLazyComponent(
  motionModule,
  (exports) => exports.SwipeRoot,
  <LoadingIndicator />,
);
const SwipeToDelete = createLazyComponent(motionModule, (exports) => exports.SwipeToDelete);

export function SavedListScreen() {
  const dispatch = useAppDispatch();
  const { openCalculator, openTab } = useAppNavigation();
  const calculations = useAppSelector(selectCalculationsNewestFirst);
  const format = useAppSelector(selectNumberFormat);
  const [dialog, setDialog] = useState<{
    action: 'rename' | 'delete';
    calculation: SavedCalculation;
  } | null>(null);
  const closeDialog = () => setDialog(null);

  const renderRow = ({ item: calculation }: { item: SavedCalculation }) => (
    <ListColumn>
      {/* Without the key, a recycled row would keep another row's swipe. */}
      <SwipeToDelete
        key={calculation.id}
        onDelete={() => setDialog({ action: 'delete', calculation })}
      >
        {(isSwiping) => (
          <SavedCalculationRow
            calculation={calculation}
            separators={format}
            isInert={isSwiping}
            onAction={(action) =>
              action === 'open'
                ? openCalculator(calculation.calculator, calculation.id)
                : setDialog({ action, calculation })
            }
          />
        )}
      </SwipeToDelete>
    </ListColumn>
  );

  return (
    <Screen>
      <ScreenHeader title="Saved" />
      {calculations.length === 0 ? (
        <FormScrollView>
          <EmptyMessage
            icon="bookmark"
            title="No saved calculations yet."
            hint="Tap Save on any calculator to keep its inputs for later."
          >
            <Button
              variant="primary"
              label="Open a calculator"
              onPress={() => openTab('Calculators')}
            />
          </EmptyMessage>
        </FormScrollView>
      ) : (
        <SwipeRoot>
          <VirtualList
            data={calculations}
            keyExtractor={({ id }) => id}
            contentContainerStyle={LIST_CONTENT_STYLE}
            renderItem={renderRow}
          />
        </SwipeRoot>
      )}

      {dialog?.action === 'rename' && (
        <NameDialog
          title="Rename calculation"
          initialName={dialog.calculation.name}
          actions={[
            {
              label: 'Rename',
              onSubmit: (name) => dispatch(renameCalculation(dialog.calculation.id, name)),
            },
          ]}
          onClose={closeDialog}
        />
      )}
      {dialog?.action === 'delete' && (
        <DeleteDialog
          title="Delete this calculation?"
          message={`“${dialog.calculation.name}” will be deleted. Trade plans made from it stay.`}
          onDelete={() => {
            dispatch(deleteCalculation(dialog.calculation.id));
            closeDialog();
          }}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
