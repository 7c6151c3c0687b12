module.exports = (api) => {
  // Paper's plugin turns imports of its index into imports of single components.
  const plugins = ['react-native-paper/babel'];
  // Jest runs CommonJS, in which `import()` would need an experimental flag.
  if (api.env('test')) plugins.push('@babel/plugin-transform-dynamic-import');
  return { presets: ['babel-preset-expo'], plugins };
};
