export { PartnersScreen as default } from '@/components/partners/PartnersScreen';
