module.exports = (api) => {
  api.cache(true);
  // Paper's plugin turns imports of its index into imports of single components.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
