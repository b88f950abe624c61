import {useEffect, useState} from 'react';
import {loadPhoneSpacing, spacedPhone} from '../device/phoneSpacing';

export default function useSpacedPhone(phone) {
  const shown = spacedPhone(phone);
  const [, redraw] = useState(shown);
  useEffect(() => {
    if (phone) loadPhoneSpacing().then(() => redraw(spacedPhone(phone)));
  }, [phone]);
  return shown;
}
