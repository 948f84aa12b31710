export { InviteScreen as default } from '@/components/partners/InviteScreen';
