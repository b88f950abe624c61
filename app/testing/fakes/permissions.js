// react-native-permissions' own mock, given a memory.
const library = require('react-native-permissions/mock');

const granted = new Set();

library.request.mockImplementation(async (permission) => {
  granted.add(permission);
  return library.RESULTS.GRANTED;
});

module.exports = {...library, granted};
