import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const QUIET = ['--disable-background-networking', '--disable-component-update', '--disable-sync'];

function findOnPath(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

export function launchChromium(args: string[] = []): Promise<Browser> {
  const executablePath = process.env.CHROMIUM ?? findOnPath();
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM to its full path.');
  return chromium.launch({ executablePath, args: [...QUIET, ...args] });
}
