module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    // Metro selects this profile for Hermes. Naming it gives Jest the same output, with native classes and async functions.
    presets: [["babel-preset-expo", { unstable_transformProfile: "hermes-stable" }]],
    // Rewrites Paper imports to per-component paths, so unused components stay out of the bundle.
    plugins: ["react-native-paper/babel"],
  };
};
