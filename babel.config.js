module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['babel-plugin-inline-import', { extensions: ['.sql'] }]],
};
