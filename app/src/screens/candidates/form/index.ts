export { DuplicateSheet } from './DuplicateSheet';
export { QuickFields } from './QuickFields';
export { ReviewBanner } from './ReviewBanner';
export { useCandidateForm, type CandidateForm } from './useCandidateForm';
