import { serveRequests } from '../../resumes/processes/serveRequests';
import { readMail } from './readMail';

serveRequests((raw: Buffer) => readMail(raw).catch(() => null));
