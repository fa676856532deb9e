module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform for Metro.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Jest runs CommonJS, where `import()` needs a transform.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
