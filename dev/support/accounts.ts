import { randomUUID } from 'node:crypto';
import type { Membership } from '@deskhand/core';
import { ApiClient } from './apiClient';

/** A server, and a way to read the codes that it mails. */
export type SignInTarget = {
  url: string;
  mailbox: { takeCode(address: string): Promise<string> };
};

export type User = ApiClient & Membership;

export type Founder = {
  email?: string;
  memberName?: string;
  name?: string;
  country?: string;
  timeZone?: string;
};

export const freshEmail = (): string =>
  `${randomUUID().slice(0, 8)}@example.com`;

export async function signIn(
  { url, mailbox }: SignInTarget,
  email = freshEmail(),
): Promise<ApiClient> {
  const visitor = new ApiClient(url);
  await visitor.call('requestCode', { body: { email } });
  const code = await mailbox.takeCode(email);
  const { token } = await visitor.call('createSession', {
    body: { email, code },
  });
  return new ApiClient(url, token);
}

export async function foundAgency(
  signInTarget: SignInTarget,
  { email, ...fields }: Founder = {},
): Promise<User> {
  const client = await signIn(signInTarget, email);
  const body = {
    name: 'North Staffing',
    memberName: 'Maya Okafor',
    country: 'GB',
    timeZone: 'Europe/London',
    ...fields,
  };
  return Object.assign(client, await client.call('createAgency', { body }));
}

export async function addRecruiter(
  signInTarget: SignInTarget,
  manager: User,
  memberName = 'Tom Lindqvist',
  email = freshEmail(),
): Promise<User> {
  const { inviteCode } = await manager.call('inviteMember', {
    body: { email },
  });
  const client = await signIn(signInTarget, email);
  return Object.assign(
    client,
    await client.call('joinAgency', {
      body: { inviteCode: inviteCode ?? '', memberName },
    }),
  );
}
