module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Rewrites Paper imports to per-component paths, so unused components stay out of the bundle.
    plugins: ["react-native-paper/babel"],
  };
};
