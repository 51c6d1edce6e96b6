import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { exportApp } from './web-build';

test(
  'the iOS and Android bundles build, and hold no module from dev/ or test/',
  { tag: '@bundles' },
  async () => {
    test.setTimeout(400_000);
    const outputDirectory = await exportApp(
      'apps/mobile',
      [
        '--platform',
        'ios',
        '--platform',
        'android',
        '--no-bytecode',
        '--no-minify',
        '--source-maps',
      ],
      { EXPO_PUBLIC_API_URL: 'https://lowtide.example.com' },
    );
    const mapFiles = (await readdir(outputDirectory, { recursive: true })).filter((name) =>
      name.endsWith('.map'),
    );
    expect(mapFiles).toHaveLength(2);

    for (const mapFile of mapFiles) {
      const { sources } = JSON.parse(await readFile(join(outputDirectory, mapFile), 'utf8'));
      expect(sources).toContain('/apps/mobile/src/services/secure-token-store.ts');
      expect(sources.filter((path) => /^\/(dev|test|bench|apps\/server)\//.test(path))).toEqual([]);
    }
    await rm(outputDirectory, { recursive: true });
  },
);
