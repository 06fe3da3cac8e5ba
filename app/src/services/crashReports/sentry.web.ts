import {
  addBreadcrumb,
  captureException,
  globalHandlersIntegration,
  init,
} from '@sentry/react';
import { version } from '../../../package.json';
import { deviceName } from '../device/deviceName';
import { sentryOptions, type Sentry } from './options';

export function startSentry(): Sentry {
  init({
    ...sentryOptions(version, deviceName()),
    defaultIntegrations: false,
    integrations: [globalHandlersIntegration()],
  });
  return { addBreadcrumb, captureException };
}
