module.exports = (api) => {
  // A phone needs each animation's source as text too, for its UI thread. A browser doesn't.
  const omitNativeOnlyData = api.caller(caller => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData }]],
  };
};
