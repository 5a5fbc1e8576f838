export { PinnedScreen as default } from '../../../src/features/pins/screens/PinnedScreen';
