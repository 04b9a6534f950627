const SHARED_COMPONENTS = /mobile[\\/]app[\\/]components[\\/]/;
// These packages re-export bindings that are reassigned or part of an import cycle.
const LIVE_REEXPORT_PACKAGES = /node_modules[\\/]react-native(-reanimated|-worklets)?[\\/]/;

// The two assumptions compile `__esModule` and re-exports to plain assignments, for 2% less bytecode.
module.exports = {
  presets: ['babel-preset-expo'],
  assumptions: { enumerableModuleMeta: true },
  overrides: [
    {
      exclude: (filePath) => LIVE_REEXPORT_PACKAGES.test(filePath),
      assumptions: { constantReexports: true },
    },
    { include: (filePath) => SHARED_COMPONENTS.test(filePath), plugins: ['babel-plugin-react-compiler'] },
  ],
};
