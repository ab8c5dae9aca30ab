import { fetchQuote } from '../../src/store/priceThunks';
import { NOW } from '../support/plans';
import { launchStore } from '../support/store';

async function launchWithSpy() {
  const app = await launchStore();
  return { ...app, getQuote: jest.spyOn(app.services.priceSource, 'getQuote') };
}

function relaunchAfter(app, minuteCount) {
  return launchStore({
    ...app.services,
    getCurrentTime: () => new Date(NOW.getTime() + minuteCount * 60_000),
  });
}

test.each([
  [14.99, 1],
  [15, 2],
  [-1, 2],
])(
  'a second fetch %d minutes later, in a new launch, makes %d calls in all',
  async (minuteCount, expectedCallCount) => {
    const app = await launchWithSpy();
    await app.dispatch(fetchQuote('AAPL'));
    await (await relaunchAfter(app, minuteCount)).dispatch(fetchQuote('AAPL'));
    expect(app.getQuote).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('a cached quote keeps the time at which it was fetched', async () => {
  const app = await launchStore();
  await app.dispatch(fetchQuote('AAPL'));
  const { quote } = await (await relaunchAfter(app, 5)).dispatch(fetchQuote('AAPL'));
  expect(quote).toMatchObject({ price: 187.32, atr: 3.41, fetchedAt: NOW.toISOString() });
});

test('concurrent fetches share one call', async () => {
  const app = await launchWithSpy();
  await Promise.all([app.dispatch(fetchQuote('AAPL')), app.dispatch(fetchQuote('AAPL'))]);
  expect(app.getQuote).toHaveBeenCalledTimes(1);
});

test('a failure is not cached', async () => {
  const app = await launchWithSpy();
  await app.dispatch(fetchQuote('BUSY'));
  await app.dispatch(fetchQuote('BUSY'));
  expect(app.getQuote).toHaveBeenCalledTimes(2);
});

test('expired entries are dropped at launch', async () => {
  const app = await launchStore();
  await app.dispatch(fetchQuote('AAPL'));
  await relaunchAfter(app, 15);
  expect(app.services.storage.entries.size).toBe(0);
});

test('a fetch succeeds when storage is full', async () => {
  const app = await launchStore();
  app.services.storage.writeError = new Error('disk is full');
  expect(await app.dispatch(fetchQuote('AAPL'))).toMatchObject({ quote: { price: 187.32 } });
});
