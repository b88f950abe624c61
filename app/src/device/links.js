import {Linking} from 'react-native';
import {dialAddress} from '#domain/patients/phone.js';

/** Rejects when no app on the phone takes the address. */
export const openLink = (address) => Linking.openURL(address);

export const dialNumber = (phone) => openLink(dialAddress(phone));
