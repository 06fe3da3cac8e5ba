import { fileRefSchema } from './fileRef';

export const fileEntities = { file: fileRefSchema };
