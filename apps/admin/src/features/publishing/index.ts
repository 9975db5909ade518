export { ClipsPage } from './clips/clips-page';
export { ContentListPage } from './content-list-page';
export { ContentPage } from './content-page';
