export { JoinScreen as default } from '@/components/team/JoinScreen';
