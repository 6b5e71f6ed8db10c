import { openDatabaseSync } from 'expo-sqlite';

import { connectDatabase } from './sqlite';
import { readMetadata } from '../db/metadata';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

function nativeConnection() {
  const statement = {
    executeForRawResultSync: () => ({ getAllSync: () => [['holidayHintSeen', 'true']] }),
  };
  const connection = { prepareSync: jest.fn(() => statement) };
  jest.mocked(openDatabaseSync).mockReset().mockReturnValue(connection);
  return connection;
}

test('the file is opened by the first query, where a failure can be shown', () => {
  nativeConnection();
  const db = connectDatabase();
  expect(openDatabaseSync).not.toHaveBeenCalled();

  expect(readMetadata(db, 'holidayHintSeen')).toBe(true);
  expect(openDatabaseSync).toHaveBeenCalledWith('lanyard.db');
});

test('a repeated query reuses its native statement', () => {
  const connection = nativeConnection();
  const db = connectDatabase();

  readMetadata(db, 'holidayHintSeen');
  readMetadata(db, 'autoNotice');

  expect(connection.prepareSync).toHaveBeenCalledTimes(1);
});
