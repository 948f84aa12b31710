export { ShareScreen as default } from '@/components/partners/ShareScreen';
