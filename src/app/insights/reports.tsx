export { ReportsScreen as default } from '@/components/insights/ReportsScreen';
