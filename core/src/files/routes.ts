import { defineRoutes } from '../api/route';

export const fileRoutes = defineRoutes({});
