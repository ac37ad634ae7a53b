export const gps = {};
