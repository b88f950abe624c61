// react-native-web spreads props for each view, and Babel's helper defines them one by one.
export default Object.assign;
