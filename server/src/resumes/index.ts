export { detectResumeFormat } from './formats/detectResumeFormat';
export { createResumeReader, type ResumeReader } from './resumeReader';
export type { ResumeDetails, ResumeHints, ResumeReading } from './types';
