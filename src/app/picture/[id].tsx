export { PictureScreen as default } from '@/features/shot/picture-screen';
