// Settings. Each value is stored when its field is left.
import appConfig from '../../app.json';
import { CommittedNumberField } from '../components/CommittedNumberField';
import { formatMoney } from '../domain/numbers/formatNumber';
import { getSeparators, LOCALES } from '../domain/numbers/numberFormat';
import {
  checkCurrencySymbol,
  DEFAULT_CONTRACT_MULTIPLIER,
  SETTING_RULES,
  type Settings,
} from '../domain/settings';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { Card, Section } from '../primitives/Card';
import { ChoiceField } from '../primitives/ChoiceGroup';
import { CommittedField } from '../primitives/CommittedField';
import { FormScrollView } from '../primitives/FormScrollView';
import { Grid, GridCell } from '../primitives/Grid';
import { Screen, ScreenHeader } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { selectNumberFormat, selectSettings } from '../store/selectors';
import { updateSettings } from '../store/settingsThunks';
import { DataSection } from './settings/DataSection';
import { PriceKeySection } from './settings/PriceKeySection';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
] as const;

const EXAMPLE_AMOUNT = 123456.78;

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const format = useAppSelector(selectNumberFormat);
  const deviceLocale = useAppSelector((state) => state.status.deviceLocale);
  const changeSettings = (changes: Partial<Settings>) => void dispatch(updateSettings(changes));

  const getNumberProps = (key: keyof typeof SETTING_RULES) => ({
    format,
    rule: SETTING_RULES[key],
    value: settings[key],
    onCommit: (value: number) => changeSettings({ [key]: value }),
    onClear: () => changeSettings({ [key]: null }),
  });
  const localeOptions = LOCALES.map((value) => ({
    value,
    label:
      value === 'system'
        ? 'Device'
        : formatMoney(EXAMPLE_AMOUNT, {
            ...getSeparators(value, deviceLocale),
            currencySymbol: '',
          }),
  }));

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <FormScrollView>
        <Section title="Trading">
          <Card>
            <Grid>
              <CommittedNumberField
                {...getNumberProps('accountSize')}
                label="Account size"
                hint="Prefills the sizers"
              />
              <GridCell>
                <CommittedField
                  label="Currency symbol"
                  content="symbol"
                  hint="Such as $, € or CHF"
                  storedText={settings.currencySymbol}
                  checkText={(text) => checkCurrencySymbol(text.trim())}
                  onCommit={(text) => changeSettings({ currencySymbol: text.trim() })}
                />
              </GridCell>
              <CommittedNumberField
                {...getNumberProps('defaultRiskPct')}
                label="Default risk %"
                hint="On one trade"
              />
              <CommittedNumberField
                {...getNumberProps('maxOpenRiskPct')}
                label="Max open risk %"
                hint="On all open trades"
              />
              <CommittedNumberField
                {...getNumberProps('commission')}
                label="Commission per trade"
                hint="For each order"
              />
              <CommittedNumberField
                {...getNumberProps('contractMultiplier')}
                label="Contract multiplier"
                hint="Shares per option"
                value={settings.contractMultiplier ?? DEFAULT_CONTRACT_MULTIPLIER}
              />
            </Grid>
          </Card>
        </Section>
        <Section title="Display">
          <Card>
            <ChoiceField
              label="Theme"
              options={THEME_OPTIONS}
              value={settings.theme ?? 'system'}
              onChange={(theme) => changeSettings({ theme })}
            />
            <ChoiceField
              variant="chips"
              label="Number format"
              options={localeOptions}
              value={settings.locale ?? 'system'}
              onChange={(locale) => changeSettings({ locale })}
            />
          </Card>
        </Section>
        <PriceKeySection />
        <DataSection />
        <Text variant="caption" color="faint" className="py-2 text-center">
          {`Stopline ${appConfig.expo.version}\nA calculator, not investment advice.`}
        </Text>
      </FormScrollView>
    </Screen>
  );
}
