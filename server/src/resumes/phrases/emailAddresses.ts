const emailPattern =
  /(?<![\p{sc=Latin}\d])[\p{sc=Latin}\d][\p{sc=Latin}\w.%+'-]{0,63}@(?:[a-z\d-]{1,63}\.){1,6}[a-z]{2,24}(?![a-z\d@])/giu;
const sharedMailbox =
  /^(?:info|hr|jobs?|careers?|cvs?|resumes?|recruit\w*|apply|applications?|admin|office|support|sales|accounts|enquiries|team|talent|candidates|no-?reply|do-?not-?reply|notifications?|alerts?)@/;

export function isSharedMailbox(email: string): boolean {
  return sharedMailbox.test(email);
}

/** Also reads addresses spelled out against spam, or spaced out by a typist or by OCR. */
export function readEmails(text: string): string[] {
  const closedUp = text
    .replace(/ ?[[({]at[\])}] ?| at (?=[\w-]+ dot )/gi, '@')
    .replace(/(?<!(?:^| )\p{Lu}\p{L}+:? ?) ?@ ?(?=[\w-]+ ?[.[(])/gu, '@')
    .replace(/ ?[[({]dot[\])}] ?| dot /gi, '.')
    .replace(
      /(@[\w.-]{1,63}?)(?: \. ?|\. |,)(?=(?:com|net|org|co|uk)\b)/gi,
      '$1.',
    )
    .replace(/(\.(?:com|net|org|uk))(?=[A-Z][a-z]|\d)/g, '$1 ')
    .replace(/(?<=^[a-z]{2,20})(?:\. | \.)(?=\w+@)/, '.')
    .replace(/\be-?mail-/gi, '');
  return closedUp.includes('@')
    ? (closedUp.match(emailPattern) ?? []).map(email => email.toLowerCase())
    : [];
}
