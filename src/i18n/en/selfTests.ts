export const selfTests = {} as const;
