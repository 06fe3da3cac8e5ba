import type { ScreenTable } from '../../navigation/screenTable';
import TemplateFormScreen from '../templates/TemplateFormScreen';
import TemplatesScreen from '../templates/TemplatesScreen';
import ComposeScreen from './ComposeScreen';

export type MailParams = {
  /** `draft` names what is being written; `useCompose` starts one. */
  Compose: { draft?: string } | undefined;
  Templates: undefined;
  TemplateForm: { id?: string } | undefined;
};

export const mailScreens: ScreenTable<MailParams> = {
  Compose: { component: ComposeScreen, path: 'compose', form: true },
  Templates: {
    component: TemplatesScreen,
    path: 'templates',
    managersOnly: true,
  },
  TemplateForm: {
    component: TemplateFormScreen,
    path: 'template',
    form: true,
    managersOnly: true,
  },
};
