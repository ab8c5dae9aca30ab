import { addDays, isCalendarDate, toCalendarDate } from '../../../src/domain/calendarDate';
import { applyPlanCommand } from '../../../src/domain/plans/planCommand';
import {
  applyCommands,
  BASE_TRADE,
  buildPlan,
  createCloseCommand,
  createExitCommand,
  MARK_OPEN,
  NOW,
} from '../../support/plans';

const OPEN_PLAN = buildPlan(BASE_TRADE, [MARK_OPEN]);
const CLOSED_PLAN = applyCommands(OPEN_PLAN, [createCloseCommand(54)]);

describe('status', () => {
  test.each([
    MARK_OPEN,
    createCloseCommand(60),
    { type: 'setTicker', ticker: 'ABC' },
    { type: 'setSetup', setup: 'Breakout' },
    { type: 'setEntry', entry: 49 },
    { type: 'setStop', stop: 47 },
    { type: 'setTarget', target: 60 },
    { type: 'setShares', shares: 200 },
    { type: 'correctInitialStop', initialStop: 49 },
    { type: 'undoExit', exitIndex: 0 },
  ])('a closed plan rejects $type', (command) => {
    expect(applyPlanCommand(CLOSED_PLAN, command, NOW)).toMatchObject({
      isValid: false,
      field: 'status',
    });
  });

  test('a closed plan accepts notes', () => {
    expect(applyCommands(CLOSED_PLAN, [{ type: 'setNotes', notes: 'Sold early' }]).notes).toBe(
      'Sold early',
    );
  });

  test('a planned trade cannot be closed', () => {
    expect(applyPlanCommand(buildPlan(BASE_TRADE), createCloseCommand(54), NOW).isValid).toBe(
      false,
    );
  });

  test('the direction is fixed once open', () => {
    expect(
      applyPlanCommand(OPEN_PLAN, { type: 'setDirection', direction: 'short' }, NOW).isValid,
    ).toBe(false);
  });

  test('a stock cannot exit at 0', () => {
    expect(applyPlanCommand(OPEN_PLAN, createCloseCommand(0), NOW)).toMatchObject({
      isValid: false,
      field: 'price',
    });
  });
});

test('notes past the limit are rejected with the limit', () => {
  const result = applyPlanCommand(OPEN_PLAN, { type: 'setNotes', notes: 'x'.repeat(10_001) }, NOW);
  expect(result.message).toContain('10000');
});

test('an edit advances updatedAt even if the clock was set back', () => {
  const edited = applyCommands(OPEN_PLAN, [{ type: 'setNotes', notes: 'x' }], new Date(2020, 0, 1));
  expect(edited.updatedAt > OPEN_PLAN.updatedAt).toBe(true);
});

describe('dates', () => {
  test.each(['2027-01-09', '2026-02-30', ''])('the exit date "%s" is rejected', (date) => {
    expect(applyPlanCommand(OPEN_PLAN, createCloseCommand(54, { date }), NOW)).toMatchObject({
      isValid: false,
      field: 'date',
    });
  });

  test('an exit before the open date moves the open date back', () => {
    const plan = applyCommands(OPEN_PLAN, [createCloseCommand(54, { date: '2027-01-04' })]);
    expect(plan).toMatchObject({ exitDate: '2027-01-04', opening: { date: '2027-01-04' } });
  });

  test('the open date can be corrected', () => {
    expect(
      applyCommands(OPEN_PLAN, [{ type: 'setOpenDate', date: '2026-12-30' }]).opening.date,
    ).toBe('2026-12-30');
  });

  test('the open date cannot follow an exit', () => {
    const plan = applyCommands(OPEN_PLAN, [createExitCommand(50, 53, '2027-01-05')]);
    expect(applyPlanCommand(plan, { type: 'setOpenDate', date: '2027-01-06' }, NOW).isValid).toBe(
      false,
    );
  });

  test.each([0, 23])('hour %d belongs to its local day', (hour) => {
    expect(toCalendarDate(new Date(2027, 0, 8, hour, 30))).toBe('2027-01-08');
  });

  test('adding days crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  test.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['0002-01-08', false],
  ])('%s is a valid date: %s', (date, expected) => {
    expect(isCalendarDate(date)).toBe(expected);
  });
});
