export { DigestScreen as default } from '../../../../src/features/digest/screens/DigestScreen';
