import { firingSchema } from './firing';
import { triggerSchema } from './trigger';

export const triggerEntities = { trigger: triggerSchema, firing: firingSchema };
