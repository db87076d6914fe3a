const { getDefaultConfig } = require("expo/metro-config");

/** Expo's default Metro config, plus .svg files as components and modules that load on first use. */
module.exports = function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.transformer.babelTransformerPath =
        require.resolve("react-native-svg-transformer/expo");
    config.resolver.assetExts = config.resolver.assetExts.filter(
        extension => extension !== "svg"
    );
    config.resolver.sourceExts.push("svg");
    // Prefer ES modules on phones, as on the web. Otherwise @hookform/resolvers
    // brings in a second, CommonJS copy of react-hook-form.
    config.resolver.resolverMainFields = [
        "react-native",
        "browser",
        "module",
        "main",
    ];
    config.transformer.getTransformOptions = async () => ({
        transform: {
            // Babel compiles imports, as in Jest and in React Native without
            // Expo. Expo's own way adds a getter for every exported value.
            experimentalImportSupport: false,
            // A module runs when it is first used, so a launch skips what Home does not need.
            inlineRequires: true,
        },
    });
    // Settings are inlined into cached modules, so they belong in the cache's key.
    config.cacheVersion += JSON.stringify(
        Object.entries(process.env)
            .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
            .sort()
    );
    return config;
};
