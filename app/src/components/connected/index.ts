export { ConnectionNeeded } from './ConnectionNeeded';
export { DiscardDialog } from './DiscardDialog';
export { FormScreen } from './FormScreen';
export { ReadFallback } from './ReadFallback';
export { SyncBanner } from './SyncBanner';
export { WaitingMark } from './WaitingMark';
