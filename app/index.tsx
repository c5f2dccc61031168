export { HomeScreen as default } from '@/screens/layout/HomeScreen';
