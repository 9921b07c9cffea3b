const BROWSER_DEFAULT_PX = 16;

/** react-native-web sets text in pixels, which would ignore the browser's font size setting. */
export const TEXT_ZOOM =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;
