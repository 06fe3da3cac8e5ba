import { Linking } from 'react-native';

/** Resolves false when no app on the device takes the link. */
async function openLink(link: string): Promise<boolean> {
  try {
    if (!(await Linking.canOpenURL(link))) {
      return false;
    }
    await Linking.openURL(link);
    return true;
  } catch {
    return false;
  }
}

async function openNumber(
  scheme: 'tel' | 'sms',
  phone: string,
): Promise<boolean> {
  // The first number only: an extension or a remark must not add digits to it,
  // and * and # would make it a command to the phone.
  const number = phone.match(/[+\d][\d\s()./–-]*/)?.[0].replace(/[^+\d]/g, '');
  return number && number !== '+' ? openLink(`${scheme}:${number}`) : false;
}

export const callNumber = (phone: string): Promise<boolean> =>
  openNumber('tel', phone);

export const textNumber = (phone: string): Promise<boolean> =>
  openNumber('sms', phone);

/** Opens http(s) addresses only; a bare `example.com` is taken as https. */
export async function openWebLink(address: string): Promise<boolean> {
  const [, scheme = 'https', rest] =
    address.trim().match(/^(?:([a-z][a-z\d+-]*):)?\/*(.*)$/i) ?? [];
  if (!rest || !/^https?$/i.test(scheme)) {
    return false;
  }
  // Android matches schemes case-sensitively.
  return openLink(`${scheme.toLowerCase()}://${rest}`);
}
