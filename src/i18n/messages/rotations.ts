export const rotations = {} as const;
