import { safeFileName } from './safeFileName';

it.each([
  ['Zoë O’Neill (2026).pdf', 'Zoë O’Neill (2026).pdf'],
  ['../../notes.txt', '_.._notes.txt'],
  ['C:\\cv "final"\r\n.docx', 'C__cv _final___.docx'],
  ['cv\u202Efdp.exe', 'cv_fdp.exe'],
  ['.pdf', 'file.pdf'],
  ['..', 'file'],
  ['', 'file'],
])('turns %j into %j', (name, safeName) => {
  expect(safeFileName(name)).toBe(safeName);
});

it('shortens a long name to what a file system takes, and keeps its extension', () => {
  const name = safeFileName(`${'𠮷'.repeat(300)}.docx`);
  expect(name).toMatch(/^𠮷+\.docx$/u);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
