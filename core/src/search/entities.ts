import { savedSearchSchema } from './savedSearch';

export const searchEntities = { savedSearch: savedSearchSchema };
