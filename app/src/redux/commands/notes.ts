import type { CommandRules } from './rule';

export const noteCommands: CommandRules = {};
