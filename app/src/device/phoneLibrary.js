/** libphonenumber-js, which is too large to run at the start. */
export const loadPhoneLibrary = async () => require('libphonenumber-js/min');
