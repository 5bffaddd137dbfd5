export { ShotScreen as default } from '@/features/shot/shot-screen';
