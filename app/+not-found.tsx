export { NotFoundScreen as default } from '@/screens/layout/NotFoundScreen';
