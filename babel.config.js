const blockScopingPlugin = require.resolve(
  "@babel/plugin-transform-block-scoping",
);

const isDependency = (filename) => Boolean(filename?.includes("node_modules"));

module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      ["babel-preset-expo", { jsxImportSource: "nativewind" }],
      "nativewind/babel",
    ],
    plugins: [["inline-import", { extensions: [".sql"] }]],
    overrides: [
      {
        exclude: isDependency,
        // Worklet runtimes evaluate source without block scoping, so a closure
        // over a loop variable would otherwise read the variable's last value.
        plugins: [
          [
            "react-native-worklets/plugin",
            { extraPlugins: [blockScopingPlugin] },
          ],
        ],
      },
    ],
  };
};
