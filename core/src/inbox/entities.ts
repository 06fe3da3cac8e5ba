export const inboxEntities = {};
