import { createSelectionDraft, pickDay } from '@/src/features/periods/customSelection';
import { formatPeriodLabel } from '@/src/features/periods/periodLabel';
import { getSelectedRange, shiftSelection } from '@/src/features/periods/periodSelection';

const context = { today: Date.parse('2027-03-31T00:00'), weekStartsOn: 1 };

const getLabel = (selection) => formatPeriodLabel(getSelectedRange(selection, context));

describe('shiftSelection', () => {
  test.each([
    ['week', '22 – 28 Mar 2027'],
    ['month', 'February 2027'],
    ['year', '2026'],
  ])('selects the previous %s', (kind, expected) => {
    expect(getLabel(shiftSelection({ kind, anchorDay: null }, -1, context))).toBe(expected);
  });

  test('follows today again on return to the current period', () => {
    const selection = shiftSelection({ kind: 'month', anchorDay: '2027-02-28' }, 1, context);

    expect(selection).toEqual({ kind: 'month', anchorDay: null });
  });

  test('keeps the day count of a custom range across a daylight saving change', () => {
    const selection = { kind: 'custom', firstDay: '2027-03-11', lastDay: '2027-03-20' };

    expect(getLabel(shiftSelection(selection, 1, context))).toBe('21 – 30 Mar 2027');
  });
});

describe('a custom selection draft', () => {
  const yearRange = getSelectedRange({ kind: 'year', anchorDay: null }, context);
  const draft = createSelectionDraft(yearRange, context.today);

  test('starts from the shown period without its future days', () => {
    expect(getLabel(draft.selection)).toBe('1 Jan – 31 Mar 2027');
  });

  test('is one day after the first tap', () => {
    expect(getLabel(pickDay(draft, '2027-02-10').selection)).toBe('10 Feb 2027');
  });

  test('accepts its ends in reverse order', () => {
    const { selection } = pickDay(pickDay(draft, '2027-02-10'), '2027-02-03');

    expect(getLabel(selection)).toBe('3 – 10 Feb 2027');
  });
});
