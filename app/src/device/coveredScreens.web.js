// A detached screen loses its layout, and going back would work it out again.
export const DETACHES_COVERED_SCREENS = false;
