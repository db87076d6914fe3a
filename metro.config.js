const { require: requireTypeScript } = require("tsx/cjs/api");

// A build without its settings stops here, not on someone's phone.
requireTypeScript(
    "./services/publisher/releaseSettings.ts",
    __filename
).readReleaseSettings();

module.exports = require("./configs/metro")(__dirname);
