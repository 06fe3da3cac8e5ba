import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type MailParams = {
  /** `draft` names what is being written; `useCompose` starts one. */
  Compose: { draft?: string } | undefined;
  Templates: undefined;
  TemplateForm: { id?: string } | undefined;
};

export const mailScreens: ScreenTable<MailParams> = {
  Compose: {
    component: createLazyScreen(() => import('./ComposeScreen')),
    path: 'compose',
    form: true,
  },
  Templates: {
    component: createLazyScreen(() => import('../templates/TemplatesScreen')),
    path: 'templates',
    managersOnly: true,
  },
  TemplateForm: {
    component: createLazyScreen(
      () => import('../templates/TemplateFormScreen'),
    ),
    path: 'template',
    form: true,
    managersOnly: true,
  },
};
