module.exports = {
  presets: ['babel-preset-expo'],
  // Release bundles take only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
