import { joinDetails } from '../../format';

// The first match wins, because each browser and system also claims to be those after it.
const browsers = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const systems = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Mac OS/,
  Linux: /Linux/,
};

const firstMatch = (marks: Record<string, RegExp>): string | undefined =>
  Object.entries(marks).find(([, mark]) => mark.test(navigator.userAgent))?.[0];

export function deviceName(): string {
  return joinDetails(firstMatch(browsers), firstMatch(systems));
}
