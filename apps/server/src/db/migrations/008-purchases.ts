export const purchases: string[] = [];
