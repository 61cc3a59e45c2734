export const liveData = {} as const;
