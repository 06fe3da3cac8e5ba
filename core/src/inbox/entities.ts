import { emailSchema } from './email';
import { newResumeSchema } from './newResume';
import { threadSchema } from './thread';

export const inboxEntities = {
  thread: threadSchema,
  email: emailSchema,
  newResume: newResumeSchema,
};
