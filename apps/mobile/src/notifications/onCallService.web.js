export const onCallService = { available: false };
