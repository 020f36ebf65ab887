module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { path: `${__dirname}/.env` }],
    ['inline-import', { extensions: ['.sql'] }],
  ],
};
