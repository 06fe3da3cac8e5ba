import { SetupError } from '../setupError';

export const listenerSettingNames = {
  http: 'PORT and BIND_ADDRESS',
  mail: 'INBOUND_SMTP_PORT and INBOUND_BIND_ADDRESS',
};

export type Listener = keyof typeof listenerSettingNames;

export function createListenErrorHandler(
  listener: Listener,
): (error: NodeJS.ErrnoException) => never {
  return error => {
    throw error.syscall
      ? SetupError.because(
          `Deskhand can't listen where ${listenerSettingNames[listener]} say`,
          error,
        )
      : error;
  };
}
