export const fileEntities = {};
