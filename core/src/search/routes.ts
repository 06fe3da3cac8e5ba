import { defineRoutes } from '../api/route';

export const searchRoutes = defineRoutes({});
