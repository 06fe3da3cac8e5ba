import { serveRequests } from '../../processes/serveRequests';
import { readMail } from './readMail';

serveRequests((raw: Buffer) => readMail(raw).catch(() => null));
