import { templateSchema } from './template';

export const mailEntities = { template: templateSchema };
