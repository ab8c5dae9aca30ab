// Shares a calculator's state through a context, so a keystroke does not render the screen's frame.
import { createContext, use, type ReactNode } from 'react';

import type { Calculator } from '../../domain/calculators/calculatorList';
import type { SavedCalculation } from '../../domain/savedCalculation';
import { useCalculator, type CalculatorState } from '../../hooks/useCalculator';

const CalculatorStateContext = createContext<CalculatorState | null>(null);

interface CalculatorProviderProps {
  calculator: Calculator;
  reopened: SavedCalculation | undefined;
  children: ReactNode;
}

export function CalculatorProvider({ calculator, reopened, children }: CalculatorProviderProps) {
  return (
    <CalculatorStateContext value={useCalculator(calculator, reopened)}>
      {children}
    </CalculatorStateContext>
  );
}

export function useCalculatorState(): CalculatorState {
  const state = use(CalculatorStateContext);
  if (!state) throw new Error('useCalculatorState requires a CalculatorProvider.');
  return state;
}
