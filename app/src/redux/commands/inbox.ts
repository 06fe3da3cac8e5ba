import type { CommandRules } from './rule';

export const inboxCommands: CommandRules = {};
