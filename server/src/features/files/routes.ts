import type { Handlers } from '../../http/handlers';

export const fileHandlers: Handlers<object> = {};
