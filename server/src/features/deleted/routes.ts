import type { Handlers } from '../../http/handlers';

export const deletedHandlers: Handlers<object> = {};
