// Metro's inline requires skip default imports, so all of React Native Web would run at launch.
const web = { disableImportExportTransform: false, lazyImports: () => true };

module.exports = {
  presets: [['babel-preset-expo', { web }]],
  // Jest cannot run `import()` as it stands.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
