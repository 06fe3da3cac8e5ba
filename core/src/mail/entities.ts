import { bounceSchema } from './bounce';
import { templateSchema } from './template';

export const mailEntities = { template: templateSchema, bounce: bounceSchema };
