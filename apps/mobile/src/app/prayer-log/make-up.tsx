export { MakeUpScreen as default } from '../../features/prayer-log';
