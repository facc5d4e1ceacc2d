export { YearlyBillsScreen as default } from '@/components/yearly-bills/YearlyBillsScreen';
