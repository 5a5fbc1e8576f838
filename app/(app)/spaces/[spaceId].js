export { SpaceScreen as default } from '../../../src/features/spaces/screens/SpaceScreen';
