import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { FileKind, PickedFile, PickFiles } from '../platformTypes';

export type { FileKind, PickedFile };

const systemTypes: Record<FileKind, string[]> = {
  resume: [types.pdf, types.docx, types.doc],
  sheet: [types.csv, types.xlsx, types.plainText].flat(),
  zip: [types.zip],
  image: [types.images],
  any: [types.allFiles],
};

const fileScheme = 'file://';

const toPickedFile = (document: DocumentPickerResponse): PickedFile => ({
  name: document.name ?? 'file',
  size: document.size ?? 0,
  mime: document.type ?? 'application/octet-stream',
  // The uploader takes Android's content addresses as they are, but needs a
  // plain path in place of iOS's percent-encoded file address.
  handle: document.uri.startsWith(fileScheme)
    ? decodeURIComponent(document.uri.slice(fileScheme.length))
    : document.uri,
});

export const pickFiles: PickFiles<string> = async ({
  kinds,
  multiple = false,
}) => {
  try {
    const documents = await pick({
      type: kinds.flatMap(kind => systemTypes[kind]),
      allowMultiSelection: multiple,
    });
    return documents.map(toPickedFile);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
};
