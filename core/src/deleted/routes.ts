import { defineRoutes } from '../api/route';

export const deletedRoutes = defineRoutes({});
