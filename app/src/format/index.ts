export { formatFileSize } from './fileSize';
export { joinDetails } from './joinDetails';
export { formatMoney } from './money';
export { formatNumber } from './number';
export * from './time';
