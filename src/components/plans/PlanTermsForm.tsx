// The editable terms of a plan that is not closed.
import { DIRECTION_OPTIONS } from '../../domain/direction';
import { formatPrice } from '../../domain/numbers/formatNumber';
import { POSITIVE_COUNT, POSITIVE_PRICE } from '../../domain/numbers/numberRules';
import { getSizeLabel } from '../../domain/plans/describeTrade';
import { suggestSetups } from '../../domain/plans/planSearch';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { ChoiceField } from '../../primitives/ChoiceGroup';
import { Grid, GridCell } from '../../primitives/Grid';
import { CommittedNumberField } from '../CommittedNumberField';
import { getRejectionMessage, type PlanEditor } from './planEditor';
import { PlanDateField, PlanNumberField, PlanTextField } from './PlanFields';

interface PlanTermsFormProps {
  editor: PlanEditor;
  setups: string[];
  /** Asks for an initial stop: a new one to go with `fill`, or otherwise a correction. */
  onRequestStop(fill?: number): void;
}

export function PlanTermsForm({ editor, setups, onRequestStop }: PlanTermsFormProps) {
  const { plan, format, today, previewCommand, runCommand } = editor;
  const priceProps = { editor, rule: POSITIVE_PRICE };
  const premiumHint = plan.instrument === 'long-call' ? 'Premium per share' : undefined;
  const initialStop = plan.opening?.initialStop ?? null;
  const hasStopMoved = initialStop !== null && initialStop !== plan.stop;

  const commitEntry = (entry: number) => {
    const needsNewStop = getRejectionMessage(runCommand({ type: 'setEntry', entry }), 'newStop');
    if (needsNewStop) onRequestStop(entry);
  };

  return (
    <Card>
      <Grid>
        <GridCell>
          <PlanTextField
            editor={editor}
            label="Ticker"
            content="ticker"
            storedText={plan.ticker}
            createCommand={(ticker) => ({ type: 'setTicker', ticker })}
          />
        </GridCell>
        <PlanNumberField
          editor={editor}
          rule={POSITIVE_COUNT}
          label={getSizeLabel(plan)}
          value={plan.shares / plan.multiplier}
          hint={plan.instrument === 'stock' ? undefined : `× ${plan.multiplier} shares`}
          createCommand={(size) => ({ type: 'setShares', shares: size * plan.multiplier })}
        />
        <CommittedNumberField
          label="Entry price"
          rule={POSITIVE_PRICE}
          format={format}
          value={plan.entry}
          hint={premiumHint}
          checkValue={(entry) =>
            getRejectionMessage(previewCommand({ type: 'setEntry', entry }), 'entry')
          }
          onCommit={commitEntry}
        />
        <PlanNumberField
          {...priceProps}
          label="Stop price"
          value={plan.stop}
          hint={hasStopMoved ? `Initial stop ${formatPrice(initialStop, format)}` : premiumHint}
          createCommand={(stop) => ({ type: 'setStop', stop })}
          onClear={() => runCommand({ type: 'setStop', stop: null })}
        />
        {plan.instrument === 'covered-call' ? (
          <PlanNumberField
            {...priceProps}
            label="Premium"
            value={plan.premium}
            hint="Per share"
            createCommand={(premium) => ({ type: 'setCallTerms', terms: { premium } })}
          />
        ) : (
          <PlanNumberField
            {...priceProps}
            label="Target price"
            value={plan.target}
            hint={premiumHint}
            createCommand={(target) => ({ type: 'setTarget', target })}
            onClear={() => runCommand({ type: 'setTarget', target: null })}
          />
        )}
        {plan.instrument !== 'stock' && (
          <PlanNumberField
            {...priceProps}
            label="Strike price"
            value={plan.strike}
            createCommand={(strike) => ({ type: 'setCallTerms', terms: { strike } })}
          />
        )}
        {plan.instrument === 'stock' && plan.status === 'planned' && (
          <GridCell>
            <ChoiceField
              label="Direction"
              options={DIRECTION_OPTIONS}
              value={plan.direction}
              onChange={(direction) => runCommand({ type: 'setDirection', direction })}
            />
          </GridCell>
        )}
        <GridCell isFullWidth>
          <PlanTextField
            editor={editor}
            isOptional
            label="Setup"
            content="words"
            placeholder="Breakout, pullback…"
            storedText={plan.setup}
            listSuggestions={(text) => suggestSetups(setups, text)}
            createCommand={(setup) => ({ type: 'setSetup', setup })}
          />
        </GridCell>
      </Grid>

      {plan.instrument !== 'stock' && (
        <PlanDateField
          editor={editor}
          isOptional
          label="Expiry date"
          value={plan.expiryDate ?? ''}
          createCommand={(date) => ({ type: 'setCallTerms', terms: { expiryDate: date || null } })}
        />
      )}
      {plan.opening && (
        <PlanDateField
          editor={editor}
          label="Open date"
          value={plan.opening.date}
          maxDate={today}
          createCommand={(date) => ({ type: 'setOpenDate', date })}
        />
      )}
      {initialStop !== null && (
        <Button
          variant="plain"
          label="Correct initial stop"
          onPress={() => onRequestStop()}
          className="-mb-2"
        />
      )}
    </Card>
  );
}
