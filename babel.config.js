module.exports = function getBabelConfig(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // An imported .svg file becomes a string, which SvgXml and the PDF export both take.
    plugins: [['babel-plugin-inline-import', { extensions: ['.svg'] }]],
  };
};
