export function isNoReplyAddress(address: string): boolean {
  return /(^|[._+-])(no|do[._-]?not)[._-]?reply([._+-][^@]*)?@/i.test(address);
}
