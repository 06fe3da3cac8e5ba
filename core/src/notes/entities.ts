import { noteSchema } from './note';

export const noteEntities = { note: noteSchema };
