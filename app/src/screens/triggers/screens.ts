import type { ScreenTable } from '../../navigation/screenTable';
import TriggerFormScreen from './TriggerFormScreen';
import TriggersScreen from './TriggersScreen';

export type TriggerParams = {
  Triggers: undefined;
  TriggerForm: { id?: string } | undefined;
};

export const triggerScreens: ScreenTable<TriggerParams> = {
  Triggers: { component: TriggersScreen, path: 'triggers', managersOnly: true },
  TriggerForm: {
    component: TriggerFormScreen,
    path: 'trigger',
    form: true,
    managersOnly: true,
  },
};
