import type { ResumeFormat } from '../types';

const zipSignature = Buffer.from('504b0304', 'hex');
export const tnefSignature = Buffer.from('789f3e22', 'hex');
const compoundFileSignature = Buffer.from('d0cf11e0a1b11ae1', 'hex');

/**
 * Tells the format from signatures and part names. Nothing is unpacked, because this runs in the server's own
 * process, and a cut-off or locked file must still be known for what it was meant to be.
 */
export function detectResumeFormat(bytes: Uint8Array): ResumeFormat | null {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const startsWith = (signature: Buffer): boolean =>
    file.subarray(0, signature.length).equals(signature);

  if (startsWith(zipSignature)) {
    return file.includes('word/document') || file.includes('word/_rels/')
      ? 'docx'
      : null;
  }
  if (startsWith(compoundFileSignature)) {
    // An Outlook .msg file contains the stream names of any Word file attached to it.
    if (file.includes('__substg1.0_', 0, 'utf16le')) {
      return null;
    }
    if (file.includes('WordDocument', 0, 'utf16le')) {
      return 'doc';
    }
    return file.includes('EncryptedPackage', 0, 'utf16le') ? 'docx' : null;
  }
  // A winmail.dat may contain a PDF near its start.
  if (startsWith(tnefSignature)) {
    return null;
  }
  return file.subarray(0, 1024).includes('%PDF-') ? 'pdf' : null;
}
