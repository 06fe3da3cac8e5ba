export { RecordFallback } from './RecordFallback';
export { RecordLayout } from './RecordLayout';
export { SameEmail } from './SameEmail';
export { useDeleteRecord } from './useDeleteRecord';
export { useEditedRecord } from './useEditedRecord';
export type { SectionScroll } from './useFoldingHead';
export { useRecordSections } from './useRecordSections';
