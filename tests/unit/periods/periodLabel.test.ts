import { parseISO } from 'date-fns/parseISO';

import { formatPeriodLabel } from '@/src/features/periods/periodLabel';
import { getDayRange } from '@/src/features/periods/periodRange';

test.each([
  ['2027-01-01', '2027-12-31', '2027'],
  ['2028-02-01', '2028-02-29', 'February 2028'],
  ['2027-01-04', '2027-01-10', '4 – 10 Jan 2027'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb 2027'],
  ['2027-01-01', '2027-03-31', '1 Jan – 31 Mar 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ['2027-01-10', '2027-01-10', '10 Jan 2027'],
])('labels %s to %s as "%s"', (firstDay, lastDay, expected) => {
  expect(formatPeriodLabel(getDayRange(parseISO(firstDay), parseISO(lastDay)))).toBe(expected);
});
