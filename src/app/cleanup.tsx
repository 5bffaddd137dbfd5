export { CleanupScreen as default } from '@/features/cleanup/cleanup-screen';
