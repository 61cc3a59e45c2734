export const usedCar = {} as const;
