export const noteTables = {};
