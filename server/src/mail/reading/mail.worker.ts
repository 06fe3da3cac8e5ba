import { answerRequests } from '../../resumes/processes/answerRequests';
import { readMail } from './readMail';

answerRequests((raw: Buffer) => readMail(raw).catch(() => null));
