export { NotFoundScreen as default } from '@/features/shared/frame/not-found-screen';
