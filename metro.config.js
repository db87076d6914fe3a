module.exports = require("./configs/metro")(__dirname);
