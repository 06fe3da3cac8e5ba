import { defineRoutes } from '../api/route';

export const noteRoutes = defineRoutes({});
