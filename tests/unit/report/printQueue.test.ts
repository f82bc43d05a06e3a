import { createPrintQueue, PRINT_TIMEOUT_MS } from '@/src/services/printing/printQueue';

const hang = () => new Promise(() => undefined);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a print waits for the one before it', async () => {
  const printer = jest.fn(hang);
  const printHtml = createPrintQueue(printer);

  void printHtml('first');
  void printHtml('second');
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS - 1);

  expect(printer.mock.calls).toEqual([['first']]);
});

test('a print that hangs rejects and lets the next one start', async () => {
  const printHtml = createPrintQueue(jest.fn(async () => 'pdf').mockImplementationOnce(hang));

  const results = Promise.allSettled([printHtml('first'), printHtml('second')]);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS);

  expect(await results).toMatchObject([{ reason: { name: 'TimeoutError' } }, { value: 'pdf' }]);
});
