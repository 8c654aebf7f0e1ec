const { existsSync, readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const { parseEnv } = require('node:util');
const { getDefaultConfig } = require('@react-native/metro-config');

const config = getDefaultConfig(__dirname);
const envFile = resolve(__dirname, process.env.ENVFILE ?? '.env');
const { TRAINER } = {
  ...(existsSync(envFile) && parseEnv(readFileSync(envFile, 'utf8'))),
  ...process.env,
};
// Chosen here, so that a release holds no simulated trainer.
if (TRAINER === 'stand-in') {
  config.resolver.sourceExts = ['standIn.ts', ...config.resolver.sourceExts];
}

module.exports = config;
