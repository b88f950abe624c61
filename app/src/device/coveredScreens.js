export const DETACHES_COVERED_SCREENS = true;
