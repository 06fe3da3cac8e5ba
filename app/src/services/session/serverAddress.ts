import type { ServerAddress } from '../platformTypes';

export const serverAddress: ServerAddress = {
  builtIn: (process.env.API_URL ?? '').replace(/\/$/, ''),
  changeable: true,
};
