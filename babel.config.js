module.exports = {
  presets: ['babel-preset-expo'],
  // Metro implements import() itself, while Jest's CommonJS runtime needs it transformed.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
