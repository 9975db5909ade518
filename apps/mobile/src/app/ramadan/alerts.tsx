export { RamadanAlertsScreen as default } from '../../features/ramadan';
