export { ZakatRecordsScreen as default } from '../../../features/zakat';
