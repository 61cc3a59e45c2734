export const adapterLog = {} as const;
