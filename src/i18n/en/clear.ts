export const clear = {} as const;
