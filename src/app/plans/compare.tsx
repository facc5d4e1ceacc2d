export { CompareScreen as default } from '@/components/retirement/compare/CompareScreen';
