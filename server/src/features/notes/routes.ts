import type { Handlers } from '../../http/handlers';

export const noteHandlers: Handlers<object> = {};
