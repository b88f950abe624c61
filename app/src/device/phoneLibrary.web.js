import address from 'libphonenumber-js/bundle/libphonenumber-min.js?url';

/** The browser build is one script, so the library comes as a file of its own. */
export const loadPhoneLibrary = () =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = address;
    script.onload = () => resolve(window.libphonenumber);
    script.onerror = reject;
    document.head.append(script);
  });
