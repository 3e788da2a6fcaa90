export const converter = {};
