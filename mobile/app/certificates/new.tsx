export { UploadScreen as default } from '@/components/certificates/UploadScreen';
