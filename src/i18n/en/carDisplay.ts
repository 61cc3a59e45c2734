export const carDisplay = {} as const;
