/** A phone scales text by itself, so the theme's sizes stay as written. */
export const TEXT_ZOOM = 1;
