export { ImportScreen as default } from '../../src/features/import/screens/ImportScreen';
