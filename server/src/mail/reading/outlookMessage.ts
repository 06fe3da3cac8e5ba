import { createRequire } from 'node:module';

/** Converts an Outlook .msg file to a MIME message. Rejects if `bytes` is not a .msg file. */
export async function convertMsgToMime(bytes: Uint8Array): Promise<Buffer> {
  // Such files are rare, so both libraries load on demand.
  const { default: MailComposer } =
    await import('nodemailer/lib/mail-composer');
  // The package is CommonJS with `exports.default`, which an ES import does not unwrap in Node.
  const { default: MsgReader }: typeof import('@kenjiuno/msgreader') =
    createRequire(import.meta.url)('@kenjiuno/msgreader');
  const reader = new MsgReader(new Uint8Array(bytes).buffer);
  reader.parserConfig = { ansiEncoding: 'windows-1252' };
  const message = reader.getFileData();
  if (message.error) {
    throw new Error(`bytes is not a valid .msg file: ${message.error}`);
  }
  // Outlook marks the images embedded in the body, such as logos, as hidden.
  const attachments = (message.attachments ?? [])
    .filter(attachment => !attachment.attachmentHidden)
    .map(attachment => reader.getAttachment(attachment))
    .map(({ fileName, content }) => ({
      filename: fileName,
      content: Buffer.from(content),
    }));
  return new MailComposer({
    from: {
      name: message.senderName ?? '',
      // For an Exchange sender, senderEmail is an X.500 name.
      address:
        message.senderSmtpAddress ??
        (message.senderEmail?.includes('@') ? message.senderEmail : ''),
    },
    subject: message.subject,
    text: message.body,
    html: message.html ? Buffer.from(message.html) : message.bodyHtml,
    attachments,
  })
    .compile()
    .build();
}
