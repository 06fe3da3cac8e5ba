import { listOf, nothingSchema } from '../api/lists';
import { defineRoutes } from '../api/route';
import {
  newTemplateSchema,
  templateFieldsSchema,
  templateSchema,
} from './template';

export const templateRoutes = defineRoutes({
  listTemplates: {
    summary: "All of the agency's email templates, by name",
    method: 'GET',
    path: '/templates',
    access: 'member',
    response: listOf(templateSchema),
  },
  getTemplate: {
    summary: 'One email template',
    method: 'GET',
    path: '/templates/:id',
    access: 'member',
    response: templateSchema,
  },
  createTemplate: {
    summary: 'Add an email template; an unknown placeholder is refused',
    method: 'POST',
    path: '/templates',
    access: 'manager',
    body: newTemplateSchema,
    response: templateSchema,
    status: 201,
  },
  updateTemplate: {
    summary: 'Change an email template',
    method: 'PATCH',
    path: '/templates/:id',
    access: 'manager',
    body: templateFieldsSchema.partial(),
    response: templateSchema,
  },
  deleteTemplate: {
    summary: 'Delete an email template',
    method: 'DELETE',
    path: '/templates/:id',
    access: 'manager',
    response: nothingSchema,
  },
});

export const mailRoutes = { ...templateRoutes };
