export { SourceScreen as default } from '../../../../../src/features/source/screens/SourceScreen';
