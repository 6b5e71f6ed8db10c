import { launchChromium } from '../../dev/chromium';
import { PRINTERS, printReport } from '../../dev/reports/print';
import { DETAILED } from '../../dev/sample/detailed';
import { BEST_8_OF_12, targetFrom, WEEKLY } from '../../dev/sample/targets';

const TARGETS = {
  monthly: targetFrom('2026-01-01', 'percent', 60),
  // Weeks from Friday cut July 2026 into six.
  weekly: targetFrom('2026-01-02', 'days', 3, { ...WEEKLY, timeOffCounts: true }),
  rolling: targetFrom('2026-01-05', 'days', 3, BEST_8_OF_12),
};

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

describe.each(Object.keys(PRINTERS))('on %s', (printer) => {
  test.each(Object.keys(TARGETS))(
    '23 working days under a %s target fit one page',
    async (name) => {
      const entries = DETAILED.entries.map((entry) => ({ ...entry, homeHours: null }));
      const stored = { ...DETAILED, entries, targets: [TARGETS[name]] };
      const period = { type: 'month', first: '2026-07' };

      const pdf = await printReport(browser, { stored, period }, PRINTERS[printer]);

      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
    },
  );
});
