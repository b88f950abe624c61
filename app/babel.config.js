function requireServerAddress() {
  if (!/^https:\/\/[^/\s?#]+\/?$/.test(process.env.REMOTE_REHAB_SERVER ?? '')) {
    throw new Error(
      "A release needs REMOTE_REHAB_SERVER: your server's address, such as https://rehab.example.org",
    );
  }
}

module.exports = (api) => {
  if (api.env('production')) requireServerAddress();
  return {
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
  };
};
