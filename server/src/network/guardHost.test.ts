import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll, expect, test } from 'vitest';
import { guardHost, isPublicAddress, PrivateHostError } from './guardHost';

let connections = 0;
const listener = createServer(socket => {
  connections += 1;
  socket.end('hello');
}).listen(0, '127.0.0.1');
await once(listener, 'listening');
afterAll(() => void listener.close());

async function greeting(host, allowPrivateHosts) {
  const socket = connect({
    ...guardHost({ allowPrivateHosts }, host),
    port: listener.address().port,
    family: 4,
  });
  return String(await once(socket, 'data'));
}

test.each(['127.0.0.1', 'localhost'])(
  'reaches a listener at %s only when private hosts are allowed',
  async host => {
    connections = 0;
    await expect(greeting(host, false)).rejects.toThrow(PrivateHostError);
    expect(await greeting(host, true)).toBe('hello');
    expect(connections).toBe(1);
  },
);

test.each([
  ['0.0.0.0', false],
  ['10.1.2.3', false],
  ['100.64.0.1', false],
  ['127.8.8.8', false],
  ['169.254.1.1', false],
  ['172.31.255.255', false],
  ['192.168.0.1', false],
  ['224.0.0.1', false],
  ['255.255.255.255', false],
  ['::', false],
  ['::1', false],
  ['::7f00:1', false],
  ['::ffff:10.0.0.1', false],
  ['64:ff9b::a00:1', false],
  ['2002:a00:1::', false],
  ['fd12::1', false],
  ['fe80::1%eth0', false],
  ['172.32.0.1', true],
  ['::ffff:172.32.0.1', true],
  ['2a00:1::1', true],
])('classifies %s, with no connection made, as public: %s', (address, is) => {
  expect(isPublicAddress(address)).toBe(is);
});
