export const roleScreens = {} as const;
