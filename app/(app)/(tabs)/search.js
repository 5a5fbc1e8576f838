export { SearchScreen as default } from '../../../src/features/search/screens/SearchScreen';
