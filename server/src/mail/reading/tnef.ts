import { tnefSignature } from '../../resumes/formats/detectResumeFormat';

// Reads the attachments of Outlook's winmail.dat, as specified in [MS-OXTNEF]. No maintained npm package does.

type Attribute = { id: number; data: Buffer };
type TnefAttachment = { title?: Buffer; data?: Buffer; properties?: Buffer };

const streamHeaderBytes = 6;
const attributeHeaderBytes = 9;
const checksumBytes = 2;

/** attAttachRendData, the first attribute of each attachment. */
const attachmentStartId = 0x00069002;
const fieldByAttributeId = new Map<number, keyof TnefAttachment>([
  [0x00018010, 'title'],
  [0x0006800f, 'data'],
  [0x00069005, 'properties'],
]);

/** MAPI property tags, little-endian. */
const propertyTags = {
  unicodeFileName: '1f000737',
  ansiFileName: '1e000737',
  binaryData: '02010137',
  hidden: '0b00fe7f',
};

export function isTnef(bytes: Buffer): boolean {
  return bytes.subarray(0, tnefSignature.length).equals(tnefSignature);
}

/** Each attribute is a level byte, a 32-bit id, a 32-bit length, its data and a checksum. */
function* readAttributes(stream: Buffer): Generator<Attribute> {
  let offset = streamHeaderBytes;
  while (offset + attributeHeaderBytes <= stream.length) {
    const start = offset + attributeHeaderBytes;
    const end = start + stream.readUInt32LE(offset + 5);
    if (end > stream.length) {
      return;
    }
    yield {
      id: stream.readUInt32LE(offset + 1),
      data: stream.subarray(start, end),
    };
    offset = end + checksumBytes;
  }
}

function readAttachments(stream: Buffer): TnefAttachment[] {
  const attachments: TnefAttachment[] = [];
  for (const { id, data } of readAttributes(stream)) {
    if (id === attachmentStartId) {
      attachments.push({});
    }
    const attachment = attachments.at(-1);
    const field = fieldByAttributeId.get(id);
    if (attachment && field) {
      attachment[field] = data;
    }
  }
  return attachments;
}

/** A variable-length property is its tag, a value count of 1, a 32-bit length and the value. */
function findProperty(
  { properties = Buffer.alloc(0) }: TnefAttachment,
  tag: string,
): Buffer | undefined {
  const offset = properties.indexOf(`${tag}01000000`, 0, 'hex');
  const start = offset + 12;
  return offset >= 0 && start <= properties.length
    ? properties.subarray(start, start + properties.readUInt32LE(offset + 8))
    : undefined;
}

function getFileName(attachment: TnefAttachment): string {
  const name =
    findProperty(attachment, propertyTags.unicodeFileName)?.toString(
      'utf16le',
    ) ??
    new TextDecoder('windows-1252').decode(
      findProperty(attachment, propertyTags.ansiFileName) ?? attachment.title,
    );
  return name.replaceAll('\0', '');
}

/** Outlook marks the images embedded in the body, such as logos, as hidden. */
function isHidden({ properties }: TnefAttachment): boolean {
  return properties?.includes(`${propertyTags.hidden}0100`, 0, 'hex') ?? false;
}

/** `complete` is false if an attachment is truncated, or is an embedded Outlook item and not a file. */
export function extractTnefFiles(stream: Buffer): {
  files: { name: string; bytes: Buffer }[];
  complete: boolean;
} {
  const attachments = readAttachments(stream).filter(
    attachment => !isHidden(attachment),
  );
  const files = attachments.flatMap(attachment => {
    const bytes =
      attachment.data ?? findProperty(attachment, propertyTags.binaryData);
    return bytes ? { name: getFileName(attachment), bytes } : [];
  });
  return { files, complete: files.length === attachments.length };
}
