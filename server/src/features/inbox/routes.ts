import type { Handlers } from '../../http/handlers';

export const inboxHandlers: Handlers<object> = {};
