import type { FileKind, PickedFile, PickFiles } from '../platformTypes';

const extensions: Record<FileKind, string[]> = {
  resume: ['.pdf', '.docx', '.doc'],
  sheet: ['.csv', '.tsv', '.txt', '.xlsx'],
  zip: ['.zip'],
  image: ['.png', '.jpg', '.jpeg', '.webp'],
  any: [],
};

const toPickedFile = (file: File): PickedFile<File> => ({
  name: file.name,
  size: file.size,
  mime: file.type || 'application/octet-stream',
  handle: file,
});

export const pickFiles: PickFiles<File> = ({ kinds, multiple = false }) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.multiple = multiple;
    if (!kinds.includes('any')) {
      input.accept = kinds.flatMap(kind => extensions[kind]).join();
    }

    const finish = (): void => {
      resolve(Array.from(input.files ?? [], toPickedFile));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);

    // Safari sends no events to an input that is outside the document.
    document.body.append(input);
    input.click();
  });
