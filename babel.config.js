module.exports = (api) => {
  api.cache(true);
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    // Leaves Paper's unused components out of a release.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
