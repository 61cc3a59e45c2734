export const fixCheck = {} as const;
