module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro handles import() itself, and Jest can't.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
