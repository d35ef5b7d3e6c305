module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro turns `import()` into a chunk; Jest has to be given a `require`.
  plugins: api.env('test')
    ? ['@babel/plugin-transform-dynamic-import', '@babel/plugin-transform-export-namespace-from']
    : [],
});
