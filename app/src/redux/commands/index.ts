import {
  routes,
  type Membership,
  type Route,
  type RouteName,
} from '@deskhand/core';
import type { Command } from '../slice/outboxSlice';
import { inboxCommands } from './inbox';
import { interviewCommands } from './interviews';
import { jobCommands } from './jobs';
import { mailCommands } from './mail';
import { noteCommands } from './notes';
import { pipelineCommands } from './pipeline';
import { recordCommands } from './records';
import type { CommandRule, CommandRules, Made } from './rule';
import { searchCommands } from './search';
import { shortlistCommands } from './shortlists';

const rules: CommandRules = {
  ...recordCommands,
  ...jobCommands,
  ...pipelineCommands,
  ...noteCommands,
  ...inboxCommands,
  ...mailCommands,
  ...searchCommands,
  ...shortlistCommands,
  ...interviewCommands,
};

export function ruleOf({
  route,
}: Pick<Command, 'route'>): CommandRule<RouteName> | undefined {
  return rules[route] as CommandRule<RouteName> | undefined;
}

/** Parsed afresh each time, so a replay may put parts of the body into the view and change them later. */
export function madeOf(
  { route, request, madeAt }: Command,
  { member, agency }: Membership,
): Made<RouteName> {
  const { body: schema }: Route = routes[route];
  const body =
    typeof schema === 'object'
      ? (schema.safeParse(request.body ?? {}).data ?? request.body)
      : undefined;
  return {
    params: request.params ?? {},
    body,
    at: new Date(madeAt).toISOString(),
    memberId: member.id,
    agency,
  } as Made<RouteName>;
}
