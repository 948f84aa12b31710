export { DirectoryScreen as default } from '@/components/partners/DirectoryScreen';
