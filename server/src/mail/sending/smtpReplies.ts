const unknownAddress = "The address doesn't exist.";

/** Patterns match an RFC 3463 status code or common reply text. The first match wins. */
const explanations: [RegExp, string][] = [
  [/\b[45]\.2\.2\b|mailbox (is )?full|over quota/i, 'Their mailbox is full.'],
  [
    /\b5\.(3\.4|2\.3)\b|too (big|large)|size (limit|exceed)/i,
    'The email is too large.',
  ],
  [
    /rate.?limit|too many|sending (limit|quota)/i,
    'The mail server is limiting how much is sent.',
  ],
  [
    /\b5\.1\.[78]\b|\brelay(ing)? |sender (address|verif)|authenticat|not verified/i,
    "The mail server won't send for this agency. Ask whoever runs Deskhand to check its mail settings.",
  ],
  [/\b5\.7\.\d|spam|blocked|policy/i, 'It was blocked as unwanted mail.'],
  [/^4/, "The mail server can't take it just now."],
  [
    /\b5\.(1\.\d|2\.1\b)|no such|unknown|not exist|not found|mailbox (unavailable|closed|disabled)/i,
    unknownAddress,
  ],
];

function findExplanation(reply: string): string {
  const known = explanations.find(([sign]) => sign.test(reply));
  return known?.[1] ?? 'The mail server refused it.';
}

export function isUnknownAddressReply(reply: string): boolean {
  return findExplanation(reply) === unknownAddress;
}

/** Returns a user-facing explanation followed by the raw SMTP `reply`. */
export function explainReply(reply: string): string {
  const said = reply.slice(0, 160).replace(/\s+/g, ' ').trim();
  return `${findExplanation(reply)} (${said})`;
}
