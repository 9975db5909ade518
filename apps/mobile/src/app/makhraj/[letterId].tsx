export { LetterScreen as default } from '../../features/learning';
