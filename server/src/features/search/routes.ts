import type { Handlers } from '../../http/handlers';

export const searchHandlers: Handlers<object> = {};
