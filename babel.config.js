module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, so `import()` has to become `require` there.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
