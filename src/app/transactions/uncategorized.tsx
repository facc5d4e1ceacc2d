export { ReviewScreen as default } from '@/components/transactions/review/ReviewScreen';
