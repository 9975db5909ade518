export { DownloadsScreen as default } from '../features/recitation';
