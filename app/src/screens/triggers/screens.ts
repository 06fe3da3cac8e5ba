import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type TriggerParams = {
  Triggers: undefined;
  TriggerForm: { id?: string } | undefined;
};

export const triggerScreens: ScreenTable<TriggerParams> = {
  Triggers: {
    component: createLazyScreen(() => import('./TriggersScreen')),
    path: 'triggers',
    managersOnly: true,
  },
  TriggerForm: {
    component: createLazyScreen(() => import('./TriggerFormScreen')),
    path: 'trigger',
    form: true,
    managersOnly: true,
  },
};
