export { MyPage as default } from '@/features/my-page/MyPage';
