// The fourteen calculators, below shortcuts to Saved and Trade plans.
import { Brand } from '../components/Brand';
import { FigureTile } from '../components/Figures';
import { CALCULATORS } from '../domain/calculators/calculatorList';
import { CALCULATOR_GROUPS } from '../domain/calculators/definition';
import { formatCount, NO_VALUE } from '../domain/numbers/formatNumber';
import { describeOpenRisk } from '../domain/plans/exposure';
import { useAppDispatch, useAppSelector, useFocusedSelector } from '../hooks/storeHooks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { IconButton } from '../primitives/Button';
import { Section } from '../primitives/Card';
import { FormScrollView } from '../primitives/FormScrollView';
import { Grid, GridCell } from '../primitives/Grid';
import { ListCard, ListRow } from '../primitives/ListRow';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { useIsWideLayout } from '../primitives/Theme';
import {
  selectAreRecordsLoaded,
  selectExposures,
  selectNumberFormat,
  selectPlansByStatus,
  selectSettings,
} from '../store/selectors';
import { updateStatus } from '../store/statusSlice';

function RecordTiles() {
  const dispatch = useAppDispatch();
  const { openTab } = useAppNavigation();
  const format = useAppSelector(selectNumberFormat);
  const { accountSize } = useAppSelector(selectSettings);
  const isLoaded = useAppSelector(selectAreRecordsLoaded);
  const savedCount = useAppSelector((state) => state.records.calculations.length);
  const { open, planned } = useFocusedSelector(selectPlansByStatus);
  const exposures = useFocusedSelector((state) => selectExposures(state, 'open'));

  const hasOpenPlans = open.length > 0;
  const openPlans = () => {
    dispatch(updateStatus({ planListStatus: hasOpenPlans ? 'open' : 'planned' }));
    openTab('Plans');
  };

  return (
    <Grid>
      <GridCell>
        <FigureTile
          onPress={() => openTab('Saved')}
          figure={{
            label: 'Saved',
            text: isLoaded ? formatCount(savedCount, format) : NO_VALUE,
            detail: savedCount === 1 ? 'calculation' : 'calculations',
          }}
        />
      </GridCell>
      <GridCell>
        <FigureTile
          onPress={openPlans}
          figure={{
            label: 'Trade plans',
            text: isLoaded ? `${formatCount(open.length, format)} open` : NO_VALUE,
            detail: hasOpenPlans
              ? describeOpenRisk(exposures, accountSize, format)
              : `${formatCount(planned.length, format)} planned`,
          }}
        />
      </GridCell>
    </Grid>
  );
}

export function HomeScreen() {
  const dispatch = useAppDispatch();
  const { openCalculator } = useAppNavigation();
  const openSearch = () => dispatch(updateStatus({ isSearchOpen: true }));

  return (
    <Screen>
      {useIsWideLayout() ? (
        <ScreenHeader title="Know your risk before you trade" />
      ) : (
        <ScreenHeader
          title={<Brand isHeading />}
          action={<IconButton icon="search" label="Search" onPress={openSearch} />}
        />
      )}
      <FormScrollView>
        <RecordTiles />
        {CALCULATOR_GROUPS.map((group) => (
          <Section key={group} title={group}>
            <ListCard>
              {CALCULATORS.filter((calculator) => calculator.group === group).map(
                ({ id, icon, title, summary }) => (
                  <ListRow
                    key={id}
                    icon={icon}
                    title={title}
                    detail={summary}
                    onPress={() => openCalculator(id)}
                  />
                ),
              )}
            </ListCard>
          </Section>
        ))}
      </FormScrollView>
    </Screen>
  );
}
