export const ownSpots = {};
