export const inboxTables = {};
