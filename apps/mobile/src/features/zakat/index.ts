export { FitraScreen } from './fitra-screen';
export { ZakatRecordScreen } from './zakat-record-screen';
export { ZakatRecordsScreen } from './zakat-records-screen';
export { ZakatScreen } from './zakat-screen';
