export const searchEntities = {};
