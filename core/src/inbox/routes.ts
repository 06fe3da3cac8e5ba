import { defineRoutes } from '../api/route';

export const inboxRoutes = defineRoutes({});
