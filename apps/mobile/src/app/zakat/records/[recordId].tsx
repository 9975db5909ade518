export { ZakatRecordScreen as default } from '../../../features/zakat';
