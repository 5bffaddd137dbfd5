export { RootLayout as default } from '@/hosts/root-layout';
