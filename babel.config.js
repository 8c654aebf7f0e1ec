module.exports = api => {
  const platform = api.caller(caller => caller?.platform);
  return {
    presets: ['module:@react-native/babel-preset'],
    // Expo's modules expect their own preset to have filled this in.
    plugins: platform
      ? [['transform-define', { 'process.env.EXPO_OS': platform }]]
      : [],
  };
};
