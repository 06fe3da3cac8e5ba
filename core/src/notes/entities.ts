export const noteEntities = {};
