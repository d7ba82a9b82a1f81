export { HomeScreen as default } from '@/features/teams/home-screen';
