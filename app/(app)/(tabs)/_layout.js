export { TabsLayout as default } from '../../../src/features/navigation/layouts/TabsLayout';
