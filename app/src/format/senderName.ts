import { i18n } from '../i18n';

type Sender = { from: string; fromName: string };

export function senderName({ from, fromName }: Sender): string {
  return fromName || from || i18n.t('inbox.unknownSender');
}

/** What a form can be prefilled with. Company mail often writes "Surname, Given (Department)". */
export function senderFields({ from, fromName }: Sender): {
  firstName: string;
  lastName: string;
  email: string;
} {
  const name = fromName.includes('@') ? '' : fromName;
  const [person = ''] = name.split(/[(|[]| [-–] | via /);
  const [before = '', after = ''] = person.split(',').map(part => part.trim());
  // Capitals after a full name are letters such as "RN" or "MBA".
  const isInverted =
    after && !(before.includes(' ') && /^\p{Lu}\S?\p{Lu}/u.test(after));
  const [given = '', ...family] = before.split(' ');
  return {
    firstName: isInverted ? after : given,
    lastName: isInverted ? before : family.join(' '),
    email: from,
  };
}
