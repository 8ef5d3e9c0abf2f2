export const wearables = {} as const;
