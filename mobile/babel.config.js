module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { path: `${__dirname}/.env`, quiet: true }],
    ['inline-import', { extensions: ['.sql'] }],
  ],
};
