import { resolve } from 'node:path';
import { rmSync } from 'node:fs';
import type { InlineConfig } from 'vite';
import { linksFrom } from '../../src/domain/links';
import type { BackendSettings } from '../../src/services/backend/backendSettings';
import { claimPorts, LOOPBACK } from './ports';
import { beforeExit } from './processes';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

interface Options {
  backend: BackendSettings;
  warning?: string;
  port?: number;
}

/** Builds the browser preview for production, serves it, and returns its address. */
export async function servePreview({
  port = 0,
  ...settings
}: Options): Promise<string> {
  const { app } = await claimPorts({ app: port });
  const outDir = resolve(`build/preview-${app}`);
  const { build, loadEnv, preview } = await import('vite');
  const links = linksFrom(loadEnv('production', '.', ''));
  const config: InlineConfig = {
    configFile: false,
    root: 'web',
    logLevel: 'error',
    define: {
      global: 'globalThis',
      __DEV__: 'false',
      PREVIEW: JSON.stringify({ ...settings, links }),
    },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: [
        ...EXTENSIONS.map(extension => `.web${extension}`),
        ...EXTENSIONS,
      ],
    },
    // The icon library tries for expo-font, and does without.
    build: {
      outDir,
      emptyOutDir: true,
      rolldownOptions: { external: ['expo-font'] },
    },
    preview: { host: LOOPBACK, port: app, strictPort: true },
  };
  beforeExit(() => rmSync(outDir, { recursive: true, force: true }));
  await build(config);
  await preview(config);
  return `http://${LOOPBACK}:${app}/`;
}
