export { QuickEdit as default } from '@/components/offers/QuickEdit';
