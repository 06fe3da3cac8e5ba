import {
  ApiError,
  applicantSchema,
  fullName,
  maxResumeBytes,
  problemWith,
  resumeTooLarge,
  validate,
  type Advert,
  type FieldErrors,
} from '@deskhand/core';
import { write } from '../../../db/write';
import type { PublicContext } from '../../../http/handlers';
import {
  createRedirect,
  type PublicResponse,
} from '../../../http/publicResponses';
import type { Form } from '../../../http/transfers';
import { detectResumeFormat } from '../../../resumes';
import { scheduleTask } from '../../../tasks/task';
import type { Site } from '../../feeds/site';
import { addFile, discardUnlessSaved, storeBytes } from '../../files/service';
import { consentSentence, jobPage } from '../pages/jobPage';
import { pathOf } from '../pages/render';
import { fileApplication } from './tasks';

async function checkResume(file: Form['file']): Promise<FieldErrors> {
  if (!file) {
    return { file: 'Attach your resume' };
  }
  if (file.tooLarge) {
    return { file: resumeTooLarge };
  }
  const format = detectResumeFormat(file.bytes);
  return format ? {} : { file: 'Choose a PDF or Word file' };
}

/**
 * Commits an application before thanking the visitor. Nobody is looked up until afterwards,
 * so neither the answer nor its timing can tell whether the agency knows them.
 */
export async function receiveApplication(
  { backend, visitor }: PublicContext,
  site: Site,
  advert: Advert,
): Promise<PublicResponse> {
  const { typed, file } = await visitor.readForm(maxResumeBytes);
  const checked = validate(applicantSchema, typed);
  const errors = {
    ...(!checked.ok && checked.fields),
    ...(await checkResume(file)),
  };
  if (!checked.ok || !file || errors.file) {
    const status = file?.tooLarge ? 413 : 422;
    if (!visitor.prefersHtml) {
      throw new ApiError(status, problemWith(errors));
    }
    return { ...(await jobPage(site, advert, { typed, errors })), status };
  }

  const applicant = checked.value;
  const agencyId = site.db.agency.id;
  const stored = await storeBytes(backend, agencyId, {
    ...file,
    sender: {
      name: fullName(applicant),
      email: applicant.email,
      relayed: false,
    },
  });
  const writing = write(backend, { agencyId, memberId: null }, async tx =>
    scheduleTask(tx, fileApplication, {
      applicant,
      agreedTo: consentSentence(site),
      job: { id: advert.id, title: advert.title },
      fileId: (await addFile(tx, stored)).id,
    }),
  );
  await discardUnlessSaved(backend, [stored], writing);
  return createRedirect(pathOf(site.urlTo('getThanksPage')));
}
