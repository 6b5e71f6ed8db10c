import { printToFileAsync } from 'expo-print';

import { phonePrinter } from './printer';
import { paperFor } from '../core/report/paper';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ base64: 'JVBERg==' })),
}));

test('the paper, the margins and a fixed text size go to the printer', async () => {
  await expect(phonePrinter.print('<p>', paperFor('GB'))).resolves.toBe('JVBERg==');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
    base64: true,
  });
});
