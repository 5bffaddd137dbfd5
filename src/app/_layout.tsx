export { ErrorBoundary, RootLayout as default } from '@/root/root-layout';
