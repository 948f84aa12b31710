export { SetupScreen as default } from '@/components/company/SetupScreen';
