// Fills a calculator's field from the price provider, unless the form changed during the request.
import { useCallback, useEffect, useRef, useState } from 'react';

import { getFieldState, type Evaluation } from '../domain/calculators/evaluate';
import type { QuotePart } from '../domain/calculators/fields';
import { formatDate, formatTimeOfDay } from '../domain/calendarDate';
import type { CachedQuote } from '../prices/priceCache';
import { fetchQuote } from '../store/priceThunks';
import { useAppDispatch } from './storeHooks';
import type { CalculatorState } from './useCalculator';

function getTicker(evaluation: Evaluation): string {
  return String(getFieldState(evaluation, 'ticker')?.value ?? '');
}

function findQuoteField({ fieldStates }: Evaluation, part: QuotePart) {
  return fieldStates.find(({ field }) => field.kind === 'number' && field.quotePart === part);
}

function describeQuote({ sourceName, symbol, currency, barDate, fetchedAt }: CachedQuote): string {
  const subject = currency ? `${symbol} in ${currency}` : symbol;
  const fetchTime = formatTimeOfDay(new Date(fetchedAt));
  return `${subject}, ${formatDate(barDate)}. Fetched ${fetchTime} from ${sourceName}`;
}

export function useQuoteFetch({ evaluation, editValues }: CalculatorState) {
  const dispatch = useAppDispatch();
  const ticker = getTicker(evaluation);
  const [pendingPart, setPendingPart] = useState<QuotePart | null>(null);
  const [failure, setFailure] = useState<{ ticker: string; message: string } | null>(null);

  // Null once the form is reset or closed.
  const latestEvaluation = useRef<Evaluation | null>(null);
  useEffect(() => {
    latestEvaluation.current = evaluation;
    return () => {
      latestEvaluation.current = null;
    };
  }, [evaluation]);

  const fetchPart = useCallback(
    async (part: QuotePart) => {
      const before = latestEvaluation.current;
      const field = before && findQuoteField(before, part);
      if (!field || getFieldState(before, 'ticker')?.error) return;
      const symbol = getTicker(before);
      const reportFailure = (message: string) => setFailure({ ticker: symbol, message });
      if (symbol === '') return reportFailure('Enter a ticker first.');

      setFailure(null);
      setPendingPart(part);
      const result = await dispatch(fetchQuote(symbol));
      setPendingPart(null);

      const after = latestEvaluation.current;
      if (!after || getTicker(after) !== symbol) return;
      if ('error' in result) return reportFailure(result.error);
      const fetchedValue = result.quote[part];
      if (fetchedValue === null)
        return reportFailure('Not enough history for an ATR: enter it manually.');
      if (findQuoteField(after, part)?.text !== field.text) return;
      editValues({ [field.key]: { fetchedValue, sourceLabel: describeQuote(result.quote) } });
    },
    [dispatch, editValues],
  );

  const errorMessage = failure?.ticker === ticker ? failure.message : undefined;
  return { fetchPart, pendingPart, errorMessage };
}
