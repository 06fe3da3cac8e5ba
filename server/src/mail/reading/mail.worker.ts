import { serveRequests } from '../../processes/serveRequests';
import { MailTextDecoder } from './mailTextDecoder';
import { readMail } from './readMail';

Object.assign(globalThis, { TextDecoder: MailTextDecoder });

serveRequests((raw: Buffer) => readMail(raw).catch(() => null));
