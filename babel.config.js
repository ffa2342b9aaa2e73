module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Drizzle's migration index imports the .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
