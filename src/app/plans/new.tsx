export { NewPlanScreen as default } from '@/components/retirement/editor/NewPlanScreen';
