import '../global.css';

export { RootLayout as default } from '../src/features/navigation/layouts/RootLayout';
export { CrashScreen as ErrorBoundary } from '../src/features/navigation/screens/CrashScreen';
