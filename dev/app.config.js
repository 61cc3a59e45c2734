const { name, slug, scheme, version, experiments } = require("../app.json").expo;

module.exports = { name, slug, scheme, version, experiments, platforms: ["ios", "android", "web"] };
