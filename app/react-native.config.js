module.exports = {
  dependencies: {
    // Android names its model without it, and there it would bring in Google Play's referrer library.
    'react-native-device-info': {platforms: {android: null}},
  },
};
