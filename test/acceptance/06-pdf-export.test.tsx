import { openApp } from '../helpers/app';
import { entryOn } from '../helpers/records';
import { sharedReport } from '../helpers/report';
import { tap } from '../helpers/user';

test('exporting Q1 opens the share sheet with a PDF of its totals and each day', async () => {
  const phone = await openApp({
    entries: [entryOn('2026-01-01', 'office', { source: 'auto' }), entryOn('2026-03-31', 'wfh')],
  });

  await tap('Insights', 'Export PDF', 'Quarter', 'Previous quarter', 'Previous quarter', 'Export');

  expect(phone.files.shared).toMatchObject([{ name: 'lanyard-2026-Q1.pdf', kind: 'pdf' }]);
  const report = sharedReport(phone);
  expect(report).toContain('Working days 64 Office 1 Work from home 1 Leave 0 Not logged 62');
  expect(report).toContain('1 Jan 2026 Thursday Office Auto');
  expect(report.match(/\d+ \w{3} 2026 \w+day/g)).toHaveLength(64);
});
