export { FaraidhScreen } from './faraidh-screen';
export { SharesScreen } from './shares-screen';
