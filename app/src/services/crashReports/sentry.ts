import { addBreadcrumb, captureException, init } from '@sentry/react-native';
import { getModel, getVersion } from 'react-native-device-info';
import { sentryOptions, type Sentry } from './options';

export function startSentry(): Sentry {
  init({
    ...sentryOptions(getVersion(), getModel()),
    // The native SDKs send their own reports, with request addresses, past `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
  });
  return { addBreadcrumb, captureException };
}
