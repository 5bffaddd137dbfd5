export { BacklogScreen as default } from '@/features/review/backlog-screen';
