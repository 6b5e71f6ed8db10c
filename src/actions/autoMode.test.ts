import { requestAutoMode } from './autoMode';
import { phoneWith } from '../../test/helpers/phone';

test('without a saved office, Auto can’t be turned on even with permission', async () => {
  await expect(requestAutoMode(await phoneWith())).rejects.toThrow(
    'Save an office location first.',
  );
});
