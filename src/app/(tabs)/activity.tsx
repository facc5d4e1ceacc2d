export { ActivityScreen as default } from '@/components/transactions/list/ActivityScreen';
