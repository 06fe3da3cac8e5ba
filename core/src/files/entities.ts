import { fileRefSchema } from '../records/fileRef';

export const fileEntities = { file: fileRefSchema };
