import type { CommandRules } from './rule';

export const searchCommands: CommandRules = {};
