export { ProcessingScreen as default } from '../../../../src/features/import/screens/ProcessingScreen';
