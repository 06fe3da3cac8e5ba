export * from './accounts';
export * from './apiClient';
export * from './inboundMail';
export * from './mailbox';
export * from './movableClock';
export * from './records';
export * from './serverProcess';
export * from './testServer';
