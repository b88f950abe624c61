import {Linking} from 'react-native';

/** Rejects when no app on the phone takes the address. */
export const openLink = (address) => Linking.openURL(address);

export const dialNumber = (phone) =>
  openLink(`tel:${phone.replace(/[^\d+]/g, '')}`);
