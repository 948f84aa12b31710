export { SupplierHome as default } from '@/components/offers/SupplierHome';
