export const MM_PER_CM = 10;
export const GRAMS_PER_KG = 1000;
