import {configure} from '@testing-library/react-native';

// Tests wait for a real server, on machines that may be slow and busy.
jest.setTimeout(120_000);
configure({asyncUtilTimeout: 20_000});
