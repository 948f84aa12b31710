export { ViewerScreen as default } from '@/components/certificates/ViewerScreen';
