export const adapter = {} as const;
