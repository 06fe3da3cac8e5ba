import type { ServerAddress } from '../platformTypes';

/** The page's content policy lets it talk to no other server. */
export const serverAddress: ServerAddress = {
  builtIn: (process.env.API_URL ?? window.location.origin).replace(/\/$/, ''),
  changeable: false,
};
