/** Today and the six days after it. */
export const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
