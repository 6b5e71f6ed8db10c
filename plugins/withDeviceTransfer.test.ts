import { XML } from 'expo/config-plugins';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withDeviceTransfer from './withDeviceTransfer';

let platformProjectRoot, rules;

beforeAll(async () => {
  platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'lanyard-'));
  const config = withDeviceTransfer({ name: 'Lanyard', slug: 'lanyard' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
  const file = path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml');
  rules = (await XML.readXMLAsync({ path: file }))['data-extraction-rules'];
});
afterAll(() => rm(platformProjectRoot, { recursive: true }));

test('only the database’s folder moves to a new phone', () => {
  expect(rules['device-transfer']).toEqual([
    { include: [{ $: { domain: 'file', path: 'SQLite' } }] },
  ]);
});

test('nothing goes to the cloud', () => {
  const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

  expect(rules['cloud-backup']).toEqual([
    { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
  ]);
});
