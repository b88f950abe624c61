module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Tests set the address while they run, once their server has a port.
    !api.env('test') && [
      'transform-inline-environment-variables',
      {include: ['REMOTE_REHAB_SERVER']},
    ],
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ].filter(Boolean),
});
