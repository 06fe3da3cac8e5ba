import { Linking } from 'react-native';
import { callNumber, openWebLink, textNumber } from './contactLinks';

beforeEach(() => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  jest.mocked(Linking.openURL).mockReset();
});

it.each([
  ['+44 20 7946-0000', 'tel:+442079460000', callNumber],
  ['(020) 7946 0000 ext. 12', 'tel:02079460000', callNumber],
  ['*#06#', 'tel:06', callNumber],
  ['07700 900123?body=1', 'sms:07700900123', textNumber],
  [' example.com/jobs?a=1 ', 'https://example.com/jobs?a=1', openWebLink],
  ['example.com:8443', 'https://example.com:8443', openWebLink],
  ['HTTP://example.com/A', 'http://example.com/A', openWebLink],
])('opens %j as %s', async (typed, link, open) => {
  expect(await open(typed)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(link);
});

it.each([
  ['ask reception', callNumber],
  ['data:text/html,hello', openWebLink],
  ['deskhand://jobs', openWebLink],
  ['https://', openWebLink],
  ['', openWebLink],
])('opens nothing for %j', async (typed, open) => {
  expect(await open(typed)).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('says so when the device has no app for the link', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  expect(await callNumber('07700 900123')).toBe(false);
});

it('says so when the system refuses the link', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open'));
  expect(await callNumber('07700 900123')).toBe(false);
});
