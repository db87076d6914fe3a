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
    // A module runs when it is first used, so a launch skips what Home does not need.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });
    // Settings are inlined into cached modules, so they belong in the cache's key.
    config.cacheVersion += JSON.stringify(
        Object.entries(process.env)
            .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
            .sort()
    );
    return config;
};
