export const calendarGroups = {} as const;
