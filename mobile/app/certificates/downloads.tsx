export { DownloadsScreen as default } from '@/components/certificates/DownloadsScreen';
