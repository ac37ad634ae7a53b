export const catchForm = {};
