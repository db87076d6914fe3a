const { require: requireTypeScript } = require("tsx/cjs/api");

// A build without its settings stops here, not on someone's phone.
requireTypeScript(
    "./services/publisher/releaseSettings.ts",
    __filename
).readReleaseSettings();

const config = require("./configs/metro")(__dirname);

// A phone's bundle cannot hold tooling, because Metro does not see it.
const root = __dirname.replace(/[^\w]/g, "\\$&");
config.resolver.blockList.push(
    new RegExp(`^${root}[\\\\/](dev|test|bench)[\\\\/]`)
);

module.exports = config;
