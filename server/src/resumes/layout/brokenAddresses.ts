import { countWords } from '../text';

const wholeEmail = /^[\w.+'-]+@[\w-]+(?:\.[\w-]+)*\.[a-z]{2,}$/i;

/** Whether a narrow column broke an email or web address between these rows. `isFull` is about the upper one. */
export function isBrokenAddress(
  above: string,
  below: string,
  isFull: boolean,
): boolean {
  const head = above.slice(-100).split(' ').at(-1) ?? '';
  const [tail = ''] = below.slice(0, 100).split(' ', 1);
  if (/^(?:https?:\/\/|www\.|linkedin\.com)/.test(head)) {
    return (
      /^[a-z\d/-]+$/.test(tail) &&
      (/(?:-|\/in\/)$/.test(head) ||
        (isFull && head.includes('.com/') && /[a-z]/.test(tail)))
    );
  }
  if (!wholeEmail.test(head + tail)) {
    return false;
  }
  if (head.includes('@')) {
    const endsInUsualWay = /@.*\.(?:com|net|org|edu|info|[a-z]{2})\.?$/i.test(
      head,
    );
    return !endsInUsualWay
      ? !wholeEmail.test(head) || /^[a-z]*\.[a-z.]{2,6}$/.test(below)
      : /^(?:\.[a-z.]+|[a-z]{1,2})$/.test(below);
  }
  const isMailbox =
    /^[a-z][a-z\d._-]{2,}$/.test(head) &&
    !/\.(?:com|net|org|dev|io|me|uk)$/.test(head) &&
    countWords(above) <= 2;
  return (
    /^[@.]/.test(tail) ||
    (isMailbox && ((isFull && head.length > 11) || /[._-]$/.test(head)))
  );
}
