// Relative addresses let dist/ run from any folder of a server. Phones must keep the usual names for their assets.
module.exports = ({ config }) => (process.env.RELATIVE_URLS ? { ...config, experiments: { baseUrl: "." } } : config);
