import {createContext} from 'react';

export const PAGE_SCALE = 2;
const BAR_SCALE = 1.4;

export const LargestScale = createContext(PAGE_SCALE);

/** Text in bars and grids grows less than the page's, so that the page keeps its room. */
export default function BarText({children}) {
  return <LargestScale value={BAR_SCALE}>{children}</LargestScale>;
}
