export { PlanTabScreen as default } from '@/components/retirement/PlanTabScreen';
