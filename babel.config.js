module.exports = {
  presets: ['babel-preset-expo'],
  // Imports each Paper component from its own module, so that start-up evaluates only those in use.
  plugins: ['react-native-paper/babel'],
};
