import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { main, run } from './lib/processes';

const OUT = 'build/bundles';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** Bundles the app, and checks which files went in. */
async function bundle(
  platform: string,
  path: string,
  TRAINER = '',
): Promise<void> {
  await run(
    `npx react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${path}.js --sourcemap-output ${path}.js.map`,
    { TRAINER },
  );
  const sources: string[] = JSON.parse(
    readFileSync(`${path}.js.map`, 'utf8'),
  ).sources;
  assert.deepEqual(
    sources.filter(source => source.includes('/node_modules/expo/')),
    [],
    'Importing `expo` itself replaces the fetch and URL that Firebase uses.',
  );
  assert.equal(
    sources.some(source => source.includes('/standIn/')),
    TRAINER === 'stand-in',
    'The simulated wearer belongs in a stand-in build, and in no other.',
  );
}

main(async () => {
  mkdirSync(OUT, { recursive: true });
  for (const platform of ['ios', 'android']) {
    const path = `${OUT}/${platform}`;
    await bundle(platform, path);
    await run(
      `${HERMESC} -O -w -emit-binary -output-source-map -out ${path}.hbc ${path}.js`,
    );
    console.log(
      `${path}.hbc: ${(statSync(`${path}.hbc`).size / 1e6).toFixed(2)} MB`,
    );
  }
  await bundle('android', `${OUT}/stand-in`, 'stand-in');
});
