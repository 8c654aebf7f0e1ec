const { devDependencies } = require('./package.json');

module.exports = api => {
  const platform = api.caller(caller => caller?.platform);
  return {
    presets: [
      [
        'module:@react-native/babel-preset',
        // Told the version, Babel shares its helpers, and does not copy them into each file.
        { enableBabelRuntime: devDependencies['@babel/runtime'] },
      ],
    ],
    // Expo's modules expect their own preset to have filled this in.
    plugins: platform
      ? [['transform-define', { 'process.env.EXPO_OS': platform }]]
      : [],
  };
};
