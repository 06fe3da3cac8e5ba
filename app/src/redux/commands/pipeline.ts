import type { CommandRules } from './rule';

export const pipelineCommands: CommandRules = {};
