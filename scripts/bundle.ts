import { mkdirSync, statSync } from 'node:fs';
import { main, run } from './lib/processes';

const OUT = 'build/bundles';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

main(async () => {
  mkdirSync(OUT, { recursive: true });
  for (const platform of ['ios', 'android']) {
    const path = `${OUT}/${platform}`;
    await run(
      `npx react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${path}.js`,
    );
    await run(
      `${HERMESC} -O -w -emit-binary -output-source-map -out ${path}.hbc ${path}.js`,
    );
    console.log(
      `${path}.hbc: ${(statSync(`${path}.hbc`).size / 1e6).toFixed(2)} MB`,
    );
  }
});
