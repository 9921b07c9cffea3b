export const scheduler = { available: false };
