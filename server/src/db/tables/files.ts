export const fileTables = {};
