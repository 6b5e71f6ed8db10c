// Checks what `expo export --source-maps` wrote to dist/: nothing from dev/ or test/, and the size.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_MEGABYTES = 7;

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> };

function readJson<Shape>(file: string): Shape {
  return JSON.parse(readFileSync(`dist/${file}`, 'utf8')) as Shape;
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson<Metadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  assert.ok(sources.includes('/App.tsx'), `The ${platform} source map has an unknown shape.`);
  const strays = sources.filter((source) =>
    /^\/(dev|test)\/|\/(sql\.js|react-native-web)\//.test(source),
  );
  assert.deepEqual(strays, [], `The ${platform} bundle holds development code.`);

  const files = new Set([bundle, ...assets.map(({ path }) => path)]);
  const megabytes = [...files].reduce((sum, file) => sum + statSync(`dist/${file}`).size, 0) / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode and assets`);
  assert.ok(megabytes <= MAX_MEGABYTES, `The ${platform} export is over ${MAX_MEGABYTES} MB.`);
}
