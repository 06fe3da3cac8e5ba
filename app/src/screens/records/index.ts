export { RecordFallback } from './RecordFallback';
export { RecordLayout } from './RecordLayout';
export { useDeleteRecord } from './useDeleteRecord';
export type { SectionScroll } from './useFoldingHead';
export { useRecordSections } from './useRecordSections';
export { useEditedRecord } from './useEditedRecord';
